import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import type { Language } from '@taxi/domain/common/fields';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { DOCUMENT_END, documentStart, sheetHtml } from '@taxi/domain/route-sheet/html';
import { hasRouteSheet, type SheetJob } from '@taxi/domain/route-sheet/template';
import { SHEET_WORDS } from '@taxi/domain/route-sheet/words';
import type { Context } from '../../context';
import type { Call } from '../../http/api';
import { loadJob, visibleTo } from '../../core/jobs/queries';
import { languageOf, sendFile } from '../../http/files';
import { pdfBytes } from './pdf-document';
import { jobsOfDay, sheetJobs, withParties } from './queries';
import { drawSheets } from './sheet-pdf';

export {
  footer,
  fullWidth,
  heightOf,
  letterhead,
  PAGE,
  type Pdf,
  pdfBytes,
  prepare,
  roomFor,
  rule,
  write,
} from './pdf-document';
export { atVersions, sheetJobs } from './queries';
export { oneLine } from './typesetter';
export { drawSheets, fieldRow, sectionHeading } from './sheet-pdf';

type Jobs = AsyncIterable<SheetJob>;

async function* sheetsHtml(jobs: Jobs, language: Language) {
  yield documentStart(language);
  for await (const job of jobs) yield sheetHtml(job, language);
  yield DOCUMENT_END;
}

export function registerRouteSheet({ api, db, organisations }: Context): void {
  async function send(call: Omit<Call<typeof routeSheetsApi.ofJob>, 'params'>, jobs: Jobs, subject: string) {
    const language = await languageOf(db, call);
    const name = [SHEET_WORDS[language].title, subject];
    if (call.query.format === 'html') {
      return sendFile(call.reply, { name, extension: 'html', type: 'text/html' }, sheetsHtml(jobs, language));
    }
    const bytes = pdfBytes({ title: name.join(' '), language }, (pdf) => drawSheets(pdf, jobs, language));
    return sendFile(call.reply, { name, extension: 'pdf', type: 'application/pdf' }, bytes);
  }

  api.handle(routeSheetsApi.ofJob, async (call) => {
    const job = visibleTo(call.actor, await loadJob(db, call.params.id));
    if (!hasRouteSheet(job))
      throw new Refusal('illegal_transition', { detail: 'A job has a route sheet once it is assigned.' });
    return send(call, sheetJobs(db, sideOf(call.actor), [job.id], withParties), job.caseRef);
  });

  api.handle(routeSheetsApi.ofDay, async (call) => {
    const ids = await jobsOfDay(db, found(await organisations.get(call.actor.orgId)), call.query.day);
    if (ids.length === 0) throw new Refusal('not_found', { detail: 'No job of that day has a route sheet.' });
    return send(call, sheetJobs(db, 'provider', ids, withParties), call.query.day);
  });
}
