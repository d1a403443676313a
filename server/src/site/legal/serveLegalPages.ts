import { LEGAL_PAGES } from '@glassine/core/rules/legalPages';
import type { FastifyInstance } from 'fastify';
import type { Operator } from './operator';
import { pageHtml } from './pageHtml';

export function serveLegalPages(server: FastifyInstance, operator: Operator): void {
  for (const page of LEGAL_PAGES) {
    const html = pageHtml(page, operator);
    server.get(`/${page}`, (_request, reply) => reply.type('text/html; charset=utf-8').send(html));
  }
}
