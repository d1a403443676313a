import type { ClientsSegment } from './types';

export const clientsSegments: readonly ClientsSegment[] = [
  'clients',
  'galleries',
  'links',
  'requests',
  'signatures',
];

/** Reads a segment from an address, which may hold anything. */
export function toSegment(param: unknown): ClientsSegment {
  return clientsSegments.find((segment) => segment === param) ?? 'clients';
}
