// Until a driver is named, the page loads no schema and no queue, so that an offer opens at once on a weak signal.
import type { Problem } from '@taxi/domain/api/endpoint';
import type { LinkView } from '@taxi/domain/job-links/view';
import type { Job } from '@taxi/domain/jobs/model';
import { recall, remember } from './remembered';
import { createStore } from './store';

const POLL_MS = 5000;
const TIMEOUT_MS = 10_000;

export const TOKEN = location.pathname.split('/').pop() ?? '';
/** Relative, so that the server may sit under a path. */
export const API = '..';

interface Link {
  view?: LinkView;
  /** Outlasts the view, since taps may still be waiting when the job goes out of sight. */
  drivenJobId?: string;
  /** Outlasts the view too: a driver whose job is gone must still be able to call. */
  sender?: { name: string; phone: string; language: LinkView['language'] };
  connection: 'working' | 'offline' | 'dead';
  /** The company took the job back from its driver. */
  isWithdrawn?: boolean;
}

export const link = createStore<Link>({ ...recall<Link>(TOKEN), connection: 'working' });

function show(view: LinkView | undefined) {
  const known = link.get();
  if (view && known.view && known.view.job.version > view.job.version) return;
  const drivenJobId = view?.job.driverId ? view.job.id : known.drivenJobId;
  const sender = view
    ? { name: view.job.customerName, phone: view.dial.company, language: view.language }
    : known.sender;
  link.set({ view, drivenJobId, sender, connection: view ? 'working' : 'dead' });
  // The client stays on this phone only while the job is open.
  remember(TOKEN, { drivenJobId, sender, view: view?.job.closedAt ? undefined : view });
}

export function keepJob(job: Job) {
  const { view } = link.get();
  if (view) show({ ...view, job });
}

export type Setback = Pick<Problem, 'errors'> & { code: Problem['code'] | 'offline' };
type Answer<Value> = { value: Value; setback?: undefined } | { value?: undefined; setback: Setback };

export async function ask<Value>(path: string, body?: object): Promise<Answer<Value>> {
  const abort = new AbortController();
  setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(API + path, {
      signal: abort.signal,
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${TOKEN}`, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    return response.ok ? { value: await response.json() } : { setback: await response.json() };
  } catch {
    return { setback: { code: 'offline' } };
  }
}

export async function refresh() {
  const { value, setback } = await ask<LinkView>('/provider-link');
  if (setback?.code === 'not_found') link.set({ isWithdrawn: true });
  if (!setback || setback.code === 'unauthenticated' || setback.code === 'not_found') show(value);
  else link.set({ connection: 'offline' });
}

/** A change that needs a connection, as accepting and assigning do in the app. */
export async function changeJob({ id, version }: Job, route: string, body: object) {
  const { value, setback } = await ask<Job>(`/jobs/${id}/${route}`, { ...body, version });
  if (setback?.code !== 'offline') await refresh();
  if (value) keepJob(value);
  return setback;
}

/** Keeps the job current while the page is on screen. */
export function follow() {
  let timer: number | undefined;
  async function poll() {
    if (document.hidden) return;
    await refresh();
    clearTimeout(timer);
    if (link.get().connection !== 'dead') timer = window.setTimeout(poll, POLL_MS);
  }
  document.addEventListener('visibilitychange', poll);
  window.addEventListener('online', poll);
  void poll();
}
