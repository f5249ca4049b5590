/** Without case, accents, spaces or dashes, so that `ines` finds Inés and `1234 abc` finds 1234-ABC. */
export const searchKey = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .toLowerCase();
