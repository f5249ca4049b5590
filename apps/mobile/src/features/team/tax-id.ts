import { validate } from 'stdnum/lib/cjs/es/nif';

const NIF_LENGTH = 9;

/** True for a tax ID that is typed out in full and is not a valid Spanish one. It only ever warns. */
export function looksMistyped(taxId: string) {
  const typed = taxId.replace(/[\s./-]/g, '');
  return typed.replace(/^ES/i, '').length >= NIF_LENGTH && !validate(typed).isValid;
}
