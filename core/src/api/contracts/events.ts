import * as z from 'zod';

/** A nudge that something changed. It carries ids and counters, and the device fetches the rest. */
export const liveEvent = z
  .object({ kind: z.string() })
  .catchall(z.union([z.string(), z.number(), z.boolean(), z.null()]));

export type LiveEvent = z.infer<typeof liveEvent>;
