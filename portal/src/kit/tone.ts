export type Tone = 'accent' | 'muted' | 'success' | 'warning' | 'danger';

/** The style that gives a `.tinted` element its colour. */
export const toneStyle = (tone: Tone): Record<string, string> => ({ '--tone': `var(--${tone})` });
