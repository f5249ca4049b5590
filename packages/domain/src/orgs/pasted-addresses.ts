import { WholeEmail } from '../common/fields';

export const MAX_INVITES_AT_ONCE = 200;

/** The addresses in a list, a mail's header or a spreadsheet's cells, once each. Names and headings are passed over. */
export function pastedAddresses(pasted: string): { emails: string[]; mistyped: string[] } {
  const [emails, mistyped] = [new Set<string>(), new Set<string>()];
  for (const word of pasted.replace(/\p{Cf}/gu, '').split(/[\s,;:<>()[\]"|]+/)) {
    if (!word.includes('@')) continue;
    const { data: email } = WholeEmail.safeParse(word.replace(/^'|['.]$/g, ''));
    if (email) emails.add(email);
    else mistyped.add(word);
  }
  return { emails: [...emails], mistyped: [...mistyped] };
}
