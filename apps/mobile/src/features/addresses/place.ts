import type { Precision } from '@taxi/domain/addresses/suggestion';

export interface Place {
  label: string;
  lat: number;
  lng: number;
  /** Missing for a recent place whose pin was exact. */
  precision?: Precision;
  guess?: boolean;
  /** The label with the other words that were typed. */
  address?: string;
}

/** What goes into the field, and on to the driver. */
export const addressOf = ({ label, address = label }: Place) => address;
