import type { Clock } from '@glassine/core/clock';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { IdentityProviders } from './adapters/identity/identityProvider';
import type { Mailer } from './adapters/mail/mailer';
import type { ObjectStore } from './adapters/objects/objectStore';
import type { PushSenders } from './adapters/push/pushSender';
import type { ReceiptSigner } from './adapters/signatures/receiptSigner';
import type { Stores } from './adapters/stores/store';
import type { Database } from './db/database';
import type { EventHub } from './events/eventHub';
import type { PoolShares } from './limits/poolShares';

/** The outside world. Only an entry point decides what these are. */
export interface Adapters {
  database: pg.Pool;
  objects: ObjectStore;
  mail: Mailer;
  push: PushSenders;
  receipts: ReceiptSigner;
  identity: IdentityProviders;
  stores: Stores;
  clock: Clock;
  /** What `clock` is checked against. */
  timeOfDatabase(pool: pg.Pool): Promise<Date>;
}

export interface Settings {
  /** Where people reach the service, with no trailing slash. */
  publicUrl: string;
  /** Keys what must not be guessable from the database alone, such as 6-digit codes. */
  secret: string;
  /** How many proxies stand in front, whose `X-Forwarded-For` is believed. */
  trustedProxies: number;
  /** The addresses and `@domains` that may make an account. Without it, anyone may. */
  allowedSignUps?: string[];
  /** How often each object is read back and checked. Without it, or at 0, none is. */
  scrubEveryDays?: number;
  /** An app that sends an earlier version is refused. */
  oldestAppVersion: string;
}

/** The first argument of every use case and job. */
export interface Context extends Omit<Adapters, 'database'> {
  /** In a route, the caller's share of the pool. */
  db: Database;
  dbFor: PoolShares;
  events: EventHub;
  settings: Settings;
  log: FastifyBaseLogger;
}
