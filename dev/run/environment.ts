import { existsSync } from 'node:fs';
import path from 'node:path';

export const repoPath = (relative: string): string =>
  path.resolve(import.meta.dirname, '../..', relative);

if (existsSync(repoPath('.env'))) process.loadEnvFile(repoPath('.env'));

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/glassine_dev';
