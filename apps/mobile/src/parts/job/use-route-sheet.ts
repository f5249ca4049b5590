import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { SECOND } from '@taxi/domain/common/time';
import { renderRouteSheets } from '@taxi/domain/route-sheet/html';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { pageToPdf, printPage } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { ApiError, apiFile, hasCode, isPending, useOnline, useQueuedActions } from '@/sync';
import { toast, toastError } from '@/ui';

/** A sheet must also print where there is no coverage, so this is all it waits for the server's. */
const SERVER_WAIT_MS = 3 * SECOND;

/** Printing and sharing of route sheets. Each function reports its own failures to the user. */
export function useRouteSheet() {
  const { t } = useTranslation('completion');
  const language = useLanguage();
  const isOnline = useOnline();
  const queued = useQueuedActions();
  const work = useMutation({
    mutationFn: (task: () => Promise<unknown>) => task(),
    onError: (error) => (error instanceof ApiError ? toastError(error) : toast.error(t('sheet.failed'))),
  });

  /** The server's sheet has the signature and corrected tax IDs, but not the taps that are still to be sent. */
  async function pageOf(job: SheetJob) {
    const ownPage = () => renderRouteSheets([job], language);
    if (!isOnline || queued.some((action) => action.job.id === job.id && isPending(action))) return ownPage();
    const request = { params: { id: job.id }, query: { language } };
    return apiFile(routeSheetsApi.ofJob, request, { timeoutMs: SERVER_WAIT_MS }).then(
      ({ bytes }) => new TextDecoder().decode(bytes),
      ownPage,
    );
  }

  async function pdfOf(job: SheetJob) {
    if (pageToPdf) return pageToPdf(await pageOf(job));
    const request = { params: { id: job.id }, query: { format: 'pdf', language } } as const;
    return new Uint8Array((await apiFile(routeSheetsApi.ofJob, request)).bytes);
  }

  async function sharePdf(job: SheetJob) {
    const name = `${t('sheet.fileName')} ${job.caseRef || job.id}.pdf`;
    await shareFile({ name, mimeType: 'application/pdf', bytes: await pdfOf(job) });
  }

  async function printDay(day: string) {
    const file = await apiFile(routeSheetsApi.ofDay, { query: { day, language } }).catch((error: unknown) => {
      if (!hasCode(error, 'not_found')) throw error;
      toast.info(t('sheet.noneThatDay'));
    });
    if (file) await printPage(new TextDecoder().decode(file.bytes));
  }

  // A phone throws when a second dialog is asked for while one is open.
  function start(task: () => Promise<unknown>) {
    if (!work.isPending) work.mutate(task);
  }

  return {
    busy: work.isPending,
    print: (job: SheetJob) => start(async () => printPage(await pageOf(job))),
    sharePdf: (job: SheetJob) => start(() => sharePdf(job)),
    /** Takes YYYY-MM-DD, in the provider's time zone. */
    printDay: (day: string) => start(() => printDay(day)),
  };
}
