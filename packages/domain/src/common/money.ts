/** Amounts travel as euros with two decimals; all arithmetic is done on whole cents. */
export const toCents = (euros: number): number => Math.round(euros * 100);
export const toEuros = (cents: number): number => cents / 100;

export const hasAtMostDecimals = (value: number, decimals: number): boolean =>
  Number(value.toFixed(decimals)) === value;

/** Reads `45,50` and `45.50` alike. Anything else, thousands separators included, is NaN. */
export function parseDecimal(typed: string): number {
  const text = typed.trim();
  return /^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
