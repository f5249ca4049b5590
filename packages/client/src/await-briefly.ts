/** Waits for `work` to end, well or badly, but for no longer than `ms`. The work goes on either way. */
export function awaitBriefly(work: Promise<unknown>, ms: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    function end() {
      clearTimeout(timer);
      resolve();
    }
    work.then(end, end);
  });
}
