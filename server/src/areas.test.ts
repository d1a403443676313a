import { expect, test } from 'vitest';
import * as z from 'zod';
import { routes } from './areas';

const matchesFinitely = (pattern = '') =>
  /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern.replace(/\[.*?\]/g, ''));

function isUnbounded({ type, maxLength, maxItems, format, pattern, enum: choices, const: only }) {
  if (type === 'array') return maxItems === undefined;
  return (
    type === 'string' &&
    !(maxLength || format === 'uuid' || choices || only || matchesFinitely(pattern))
  );
}

function unboundedIn(schema, place) {
  if (typeof schema !== 'object' || schema === null) return [];
  const below = Object.entries(schema).flatMap(([key, value]) =>
    unboundedIn(value, `${place}.${key}`),
  );
  return isUnbounded(schema) ? [place, ...below] : below;
}

test('every list and string that a route takes has a limit', () => {
  const unbounded = routes.flatMap(({ endpoint }) =>
    ['params', 'query', 'body']
      .filter((section) => endpoint[section])
      .flatMap((section) =>
        unboundedIn(
          z.toJSONSchema(endpoint[section], { io: 'input' }),
          `${endpoint.method} ${endpoint.path} ${section}`,
        ),
      ),
  );
  expect(unbounded).toEqual([]);
});
