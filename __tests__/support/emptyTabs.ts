/** Route overrides for tests of a stack screen. Rendering the tabs under it dominates their time. */
export const EMPTY_TABS = { '(tabs)/index': () => null, '(tabs)/practice': () => null };
