/** Keeps a right-to-left name from changing places with what stands beside it. */
export const isolated = (text: string): string =>
  /[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text;

/** "12.1 MB · 6000 × 4000", leaving out what is not known. */
export const joinFacts = (...facts: (string | 0 | false | null | undefined)[]): string =>
  facts.flatMap((fact) => (fact ? isolated(fact) : [])).join(' · ');
