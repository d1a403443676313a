import { listSubmissions } from '@glassine/core/api/contracts/signing';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import { MB } from '@glassine/core/rules/sizes';
import { ROW_KINDS } from '@glassine/core/sync/rowKinds';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { routes } from './areas';

const MOST_REPLY_BYTES = 20 * MB;
/** For a stranger or a link's holder. Signers, who are at most five, also get each other's answers. */
const MOST_BYTES_WITHOUT_ACCOUNT = 12 * MB;

const endpoints = routes.map(({ endpoint }) => endpoint);
const nameOf = ({ method, path }) => `${method} ${path}`;
const sum = (sizes) => sizes.reduce((total, size) => total + size, 0);

const matchesFinitely = (pattern = '') =>
  /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern.replace(/\[.*?\]/g, ''));

/** The longest JSON that a JSON Schema allows. What has no limit is added to `unbounded`. */
function mostBytes(schema, place, unbounded) {
  const below = (part, name) => mostBytes(part, `${place}${name}`, unbounded);
  const limit = (most) => most ?? (unbounded.push(place), 0);
  const { type, anyOf = schema.oneOf, allOf, properties = {}, additionalProperties } = schema;
  const choices = 'const' in schema ? [schema.const] : schema.enum;

  if (choices) return Math.max(...choices.map((choice) => JSON.stringify(choice).length));
  if (anyOf) return Math.max(...anyOf.map((option) => below(option, '')));
  if (allOf && !type) return sum(allOf.map((part) => below(part, '')));
  if (Array.isArray(type))
    return Math.max(...type.map((one) => below({ ...schema, type: one }, '')));
  if (['number', 'integer', 'boolean', 'null'].includes(type)) return 24;
  if (type === 'string') {
    if (schema.format === 'uuid') return 38;
    const isFinite = [schema, ...(allOf ?? [])].some(({ pattern }) => matchesFinitely(pattern));
    return 2 + limit(schema.maxLength ?? (isFinite ? 2000 : undefined));
  }
  if (type === 'array') {
    if (schema.prefixItems) return 2 + sum(schema.prefixItems.map((item) => below(item, '[]') + 1));
    const row = below(schema.items, '[]') + 1;
    // A page that is cut by its bytes still holds one row.
    return (
      2 + Math.min(limit(schema.maxItems) * row, Math.max(row, schema['x-maxBytes'] ?? Infinity))
    );
  }
  if (type !== 'object') return limit(undefined);
  const named = Object.entries(properties).map(
    ([name, value]) => name.length + 4 + below(value, `.${name}`),
  );
  if (!additionalProperties) return 2 + sum(named);
  const { propertyNames = {}, maxProperties = propertyNames.enum?.length } = schema;
  const entry = below(propertyNames, ' keys') + below(additionalProperties, '.*') + 2;
  return 2 + sum(named) + limit(maxProperties) * entry;
}

function replySchema(endpoint) {
  const schema = z.toJSONSchema(endpoint.response);
  if (endpoint === getRowChanges) {
    const anyOf = Object.values(ROW_KINDS).map(({ row }) => z.toJSONSchema(row));
    schema.properties.rows.items.properties.row = { anyOf };
  }
  return schema;
}

function unboundedIn(schema, place) {
  const unbounded = [];
  mostBytes(schema, place, unbounded);
  return unbounded;
}

test('a list, a string, a record or an unchecked value with no limit is found at any depth', () => {
  const row = z.object({
    a: z.string().nullable(),
    b: z.record(z.uuid(), z.int()),
    c: z.unknown(),
  });
  expect(unboundedIn(z.toJSONSchema(z.array(row)), 'rows')).toEqual([
    'rows[].a',
    'rows[].b',
    'rows[].c',
    'rows',
  ]);
});

// Use `pageOf`, `recordOf`, `shortText`, `ciphertext` or `.max()`, and have the query keep to it.
test('every list, record and string in a reply has a limit', () => {
  const unbounded = endpoints
    .filter(({ response }) => response)
    .flatMap((endpoint) => unboundedIn(replySchema(endpoint), `${nameOf(endpoint)} reply`));
  expect(unbounded).toEqual([]);
});

test('the largest reply that each route can give is small enough to hold many at once', () => {
  for (const endpoint of endpoints.filter(({ response }) => response)) {
    const hasAccount = endpoint.access === 'session' || endpoint.access === 'unlocked';
    const most =
      hasAccount || endpoint === listSubmissions ? MOST_REPLY_BYTES : MOST_BYTES_WITHOUT_ACCOUNT;
    expect.soft(mostBytes(replySchema(endpoint), '', []), nameOf(endpoint)).toBeLessThan(most);
  }
});
