import * as z from 'zod/mini';

/** A nudge that something changed. It carries ids and counters, and the device fetches the rest. */
export const liveEvent = z.catchall(
  z.object({ kind: z.string() }),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

export type LiveEvent = z.infer<typeof liveEvent>;
