/** Short enough that a phone draws between slices, and that a server's other requests hardly wait. */
const SLICE_SIZE = 250;

/** Does `work` for every item, awaiting `pause` between slices. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void,
  pause: () => Promise<unknown>,
): Promise<void> {
  let done = 0;
  for (const item of items) {
    work(item);
    if (++done % SLICE_SIZE === 0) await pause();
  }
}
