import { DEVICE_KINDS } from '@glassine/core/api/contracts/accounts';
import { PROVIDERS } from '@glassine/core/api/contracts/accountsIdentity';
import { PLANS } from '@glassine/core/rules/plans';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, instant, int64 } from '../columns';

export const plan = pgEnum('plan', PLANS);

export const deviceKind = pgEnum('device_kind', DEVICE_KINDS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text().notNull().default(''),
    publicKey: bytea(),
    wrappedPrivateKey: bytea(),
    wrappedPhrase: bytea(),
    kitConfirmedAt: instant(),
    startOverAt: instant(),
    plan: plan().notNull().default('free'),
    /** The operator has given them Pro, whatever becomes of any subscription. */
    hasGrantedPro: boolean().notNull().default(false),
    storageUsed: int64().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.startOverAt).where(isNotNull(table.startOverAt))],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    /** Of its `signOutProof`. A session from release 1.0 gains it when it is next used. */
    signOutHash: text().unique(),
    /** Of the proof that its calls must carry. Null until it first sends one. */
    keyProofHash: text(),
    deviceName: text().notNull().default(''),
    deviceKind: deviceKind().notNull().default('browser'),
    unlockedAt: instant(),
    createdAt: instant().notNull(),
    /** Moves ahead as the session is used. */
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Sessions ended on purpose. Their devices forget the key, where a lapsed one's keeps it. */
export const revokedSessions = pgTable(
  'revoked_sessions',
  { tokenHash: text().primaryKey(), revokedAt: instant().notNull() },
  (table) => [index().on(table.revokedAt)],
);

export const emailedCodes = pgTable(
  'emailed_codes',
  {
    scope: text().notNull(),
    email: text().notNull(),
    /** Null once the code is spent by too many wrong guesses. */
    codeHash: text(),
    expiresAt: instant().notNull(),
    failures: integer().notNull().default(0),
    lockedUntil: instant(),
    /** The form that asked for it. */
    formId: uuid(),
    /** A hash of the id of the form that has used it. */
    usedBy: text(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.email] }), index().on(table.expiresAt)],
);

export const identityProvider = pgEnum('identity_provider', PROVIDERS);

/** An Apple or Google account that signs in as one of ours. */
export const identities = pgTable(
  'identities',
  {
    provider: identityProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Apple's, kept so that it can be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** A sign-in that has gone to a provider's page and not yet been exchanged for a session. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    nonce: text().primaryKey(),
    provider: identityProvider().notNull(),
    codeChallenge: text().notNull(),
    returnUrl: text().notNull(),
    name: text().notNull().default(''),
    grantCode: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
