/** Android decides sound by channel, so silent updates need one of their own. */
export const CHANNELS = { activity: 'activity', updates: 'activity-updates' } as const;
