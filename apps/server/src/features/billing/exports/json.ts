import type { Statement } from '@taxi/domain/billing/statement';
import { inSlices } from '../../../runtime/slices';

/** The same text as `JSON.stringify`, in pieces, since a statement is unpaged. */
export async function* statementJson({ lines, ...summary }: Statement): AsyncGenerator<string> {
  yield `${JSON.stringify(summary).slice(0, -1)},"lines":[`;
  let separator = '';
  for await (const batch of inSlices(lines)) {
    yield separator + JSON.stringify(batch).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}
