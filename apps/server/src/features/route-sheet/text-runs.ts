import bidiFactory from 'bidi-js';
import { type Direction, fontFor } from './fonts';

const bidi = bidiFactory();

/** Text in one font and one direction. */
export interface Run {
  text: string;
  file: string;
  direction: Direction;
}

const CLINGS_TO_LETTER = / |\p{M}|\p{Join_Control}/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

/** One line's runs, from left to right. */
export function runsOf(line: string, usualFile: string): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);
  const runAt: Run[] = [];
  for (const typed of line) {
    const character = mirrored.get(runAt.length) ?? typed;
    const direction = (embedding.levels[runAt.length] ?? 0) % 2 ? 'rtl' : 'ltr';
    let run = runAt.at(-1);
    const found = fontFor(
      character,
      ...(run && CLINGS_TO_LETTER.test(character) ? [run.file] : []),
      usualFile,
    );
    const file = found ?? usualFile;
    if (run?.file !== file || run.direction !== direction) run = { text: '', file, direction };
    // An invisible character only matters to the letters before it, and some fonts would draw its name.
    if (!INVISIBLE.test(character) || (found && run.text)) run.text += character;
    runAt.push(...Array<Run>(typed.length).fill(run));
  }
  return [...new Set(bidi.getReorderedIndices(line, embedding).flatMap((index) => runAt[index] ?? []))];
}
