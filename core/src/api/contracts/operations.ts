import { endpoint } from './endpoint';
import { done } from './fields';

export const checkHealth = endpoint({
  summary: 'Check that the process is running',
  method: 'GET',
  path: '/health',
  access: 'public',
  response: done,
});

export const checkReadiness = endpoint({
  summary: 'Check that the server can reach its database and write to its object store',
  method: 'GET',
  path: '/ready',
  access: 'public',
  response: done,
});
