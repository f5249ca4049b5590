export const INK = { text: '#111110', muted: '#5A5A54', rule: '#B8B8B2', accent: '#FFCB05' } as const;

/** The yellow squares of the mark, as column and row of a black 3 × 3 board. */
export const CHEQUER = [
  [0, 0],
  [2, 0],
  [1, 1],
  [0, 2],
  [2, 2],
] as const;
