import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod';

/** Whoever runs this server, as the public pages name them. */
export interface Operator {
  name: string;
  address?: string;
  email: string;
}

export const operatorEnvironment = z.object({
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email('set it to an address alone, hello@example.com').optional(),
});

type OperatorConfig = z.infer<typeof operatorEnvironment> & {
  PUBLIC_URL: string;
  MAIL_FROM: string;
};

export function operatorFrom(config: OperatorConfig): Operator {
  const [sender] = addressparser(config.MAIL_FROM, { flatten: true });
  return {
    name: config.OPERATOR_NAME ?? `the operator of ${new URL(config.PUBLIC_URL).host}`,
    address: config.OPERATOR_ADDRESS,
    email: config.OPERATOR_EMAIL ?? sender?.address ?? '',
  };
}
