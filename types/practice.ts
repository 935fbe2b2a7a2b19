/** 1: trace with numbers. 2: trace. 3: write from memory. */
export const STEPS = [1, 2, 3] as const;
export type Step = (typeof STEPS)[number];

/** A segment of the Practice tab. */
export type PracticeView = Step | 'knowledge';
