/** The reply of a route that has nothing to say. */
export const done = (): Record<string, never> => ({});
