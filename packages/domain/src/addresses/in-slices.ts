/** Half a frame: a phone draws between slices, and a server's other requests hardly wait. */
const SLICE_MS = 8;

export interface Pacer {
  nowMs(): number;
  pause(): Promise<unknown>;
}

/** Does `work` for every item, with a pause after each slice of time and at the end. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void,
  pacer: Pacer,
): Promise<void> {
  let sliceEnd = pacer.nowMs() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (pacer.nowMs() < sliceEnd) continue;
    await pacer.pause();
    sliceEnd = pacer.nowMs() + SLICE_MS;
  }
  await pacer.pause();
}
