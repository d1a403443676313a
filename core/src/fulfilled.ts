/** The values of those that succeed, in order. */
export async function fulfilled<Value>(attempts: Promise<Value>[]): Promise<Value[]> {
  const results = await Promise.allSettled(attempts);
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}
