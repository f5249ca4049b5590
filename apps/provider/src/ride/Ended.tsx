import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { splitFare } from '@taxi/domain/billing/split';
import type { LinkView } from '@taxi/domain/job-links/view';
import { useState } from 'preact/hooks';
import { CallCompany, Summary } from '../Facts';
import { Messages } from '../Messages';
import { useWords } from '../words';
import { apiFile } from './device';
import { LateRide } from './LateRide';
import { Reply } from './Reply';
import { Unsent } from './Unsent';

export function RouteSheet({ jobId, className }: { jobId: string; className: string }) {
  const { texts, language } = useWords();
  const [progress, setProgress] = useState<'busy' | 'failed'>();

  async function download() {
    setProgress('busy');
    const request = { params: { id: jobId }, query: { format: 'pdf', language } } as const;
    const { bytes, contentType: type, filename } = await apiFile(routeSheetsApi.ofJob, request);
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: filename }).click();
    setProgress(undefined);
  }

  return (
    <>
      <button
        className={className}
        disabled={progress === 'busy'}
        onClick={() => download().catch(() => setProgress('failed'))}
      >
        {texts.routeSheet}
      </button>
      {progress === 'failed' && (
        <p className="warning" role="alert">
          {texts.setback.other}
        </p>
      )}
    </>
  );
}

export function Ended({ view, isSent }: { view: LinkView; isSent: boolean }) {
  const { texts, euros } = useWords();
  const { job } = view;
  const clientEur = job.completion ? splitFare(job, job.completion).clientEur : 0;
  return (
    <main className="job">
      <Summary view={view} />
      <div className="body">
        {clientEur > 0 && <strong>{texts.collect(euros(clientEur))}</strong>}
        <Unsent jobId={job.id} />
        {isSent && <LateRide jobId={job.id} />}
        {isSent && job.completion && <RouteSheet jobId={job.id} className="button primary" />}
        <Messages view={view} />
        <Reply job={job} />
        <p className="muted">{texts.linkLasts}</p>
        <CallCompany />
        {isSent && (
          <a className="button" href="../app/">
            {texts.claim}
          </a>
        )}
      </div>
    </main>
  );
}
