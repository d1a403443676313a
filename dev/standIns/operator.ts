import type { Operator } from '@glassine/server/site/legal/operator';

export const devOperator: Operator = {
  name: 'Example Hosting Ltd',
  address: '1 Example Street, Bristol, United Kingdom',
  email: 'hello@glassine.test',
};
