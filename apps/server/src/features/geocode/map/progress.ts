export type Report = (line: string) => void;

const QUIET_MS = 2000;

/** Reports each tenth of a stage, and nothing of stages that pass in a moment. */
export function inTenths(report: Report): (stage: string, share: number) => void {
  let last = { line: '', atMs: performance.now() };
  return (stage, share) => {
    if (performance.now() - last.atMs < QUIET_MS) return;
    const line = `${stage}, ${Math.floor(share * 10) * 10} %`;
    if (line !== last.line) report(line);
    last = { line, atMs: performance.now() };
  };
}
