/** A number that no other tab holds under the same name, until it is left or its tab closes. */
export interface Seat {
  number: number;
  leave(): void;
}

/** Tries the `wanted` numbers first, beginning with the one that this tab held before a reload. */
export type TakeSeat = (name: string, wanted: number[]) => Promise<Seat>;
