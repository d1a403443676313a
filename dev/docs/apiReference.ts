import type { Endpoint } from '@glassine/core/api/contracts/endpoint';
import { areas } from '@glassine/server/areas';
import * as z from 'zod';

const INTRODUCTION = `# The API

\`npm run docs:api\` writes this page from the contracts in \`core/src/api/contracts\`. A running server gives the
same contracts, with every field's type and limit, as OpenAPI 3.1 at \`/openapi.json\`.

- Bodies are JSON of up to 256 kB, unless a route says otherwise. Parts and pictures are
  \`application/octet-stream\`.
- Bytes in JSON are base64, and times are milliseconds since 1970.
- Devices make the ids, which are UUIDs. A field that ends in \`Enc\` or \`Wrapped\` is
  [ciphertext](encryption.md).
- A create that is repeated gets 409 \`id_taken\`. A call that mails does so once for each \`formId\`.
- A list comes in pages. Give its \`next\` as \`after\` until it is null.
- A refusal is \`{code, message}\`, and its message is fit to show. A 429 adds \`retryAfterSeconds\`.
  What belongs to someone else is a 404.
- Apps send \`Glassine-Version\`, and one that is too old gets 426 \`app_too_old\`. So does a session
  that named its \`device\` at sign-in and sends none to an unlocked route. Other programs leave out both.

| Access | \`Authorization: Bearer\` |
| - | - |
| public | None |
| session | A session token from sign-in |
| unlocked | The token of a session that has proved the account's key |
| link | \`<link id>.<access token>.<browser token>\`, checked against the link's gates |`;

function fieldsOf(schema: Endpoint['body'], io: 'input' | 'output'): string[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return Object.keys(properties).map((name) => `\`${name}${required.includes(name) ? '' : '?'}\``);
}

function describeRoute(endpoint: Endpoint): string {
  const { method, path, access, summary, maxBodyBytes } = endpoint;
  const limit = maxBodyBytes ? ` (up to ${(maxBodyBytes / 1e6).toFixed(1)} MB)` : '';
  const sections = Object.entries({
    Query: fieldsOf(endpoint.query, 'input'),
    [`Body${limit}`]: fieldsOf(endpoint.body, 'input'),
    Answer: fieldsOf(endpoint.response, 'output'),
  }).flatMap(([name, fields]) => (fields.length > 0 ? `  - ${name}: ${fields.join(', ')}` : []));
  return [`- **\`${method} ${path}\`** (${access}). ${summary}.`, ...sections].join('\n');
}

export function writeApiReference(): string {
  const sections = Object.entries(areas).map(([name, { routes }]) => {
    const heading = name.charAt(0).toUpperCase() + name.slice(1);
    return `## ${heading}\n\n${routes.map(({ endpoint }) => describeRoute(endpoint)).join('\n')}`;
  });
  return [INTRODUCTION, ...sections].join('\n\n');
}
