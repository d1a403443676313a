import { LANGUAGES, type Language } from '@glassine/core/rules/languages';
import type { FastifyRequest } from 'fastify';

/** The first of ours that the browser asks for. Browsers list theirs in the order of preference. */
export function browserLanguage({ headers }: FastifyRequest): Language {
  const asked = (headers['accept-language'] ?? '').toLowerCase().split(',');
  const known = asked.flatMap((tag) => LANGUAGES.filter((one) => one === /[a-z]+/.exec(tag)?.[0]));
  return known[0] ?? 'en';
}
