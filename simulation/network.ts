import type { Instant } from '@taxi/domain/common/time';

const problem = (status: number, code: string) => () =>
  Response.json({ title: code, status, code }, { status });

/** Answers that come instead of the server's, which never sees the request. */
const STAND_INS = {
  captive_portal: () => new Response('<h1>Welcome to the service station</h1>'),
  server_error: problem(500, 'internal_error'),
  unavailable: problem(503, 'unavailable'),
  rate_limited: problem(429, 'rate_limited'),
};

export const FAULTS = [
  'dropped',
  'answer_lost',
  ...(Object.keys(STAND_INS) as (keyof typeof STAND_INS)[]),
] as const;
export type Fault = (typeof FAULTS)[number];

/** Says what goes wrong with one request, if anything. It may take its time, or change the world first. */
export type Weather = (request: string) => Fault | undefined | Promise<Fault | undefined>;

export const clear: Weather = () => undefined;
export const noCoverage: Weather = () => 'dropped';

/** Real HTTP to the real server, through whatever the weather does to it. */
export async function fetchThrough(
  weather: Weather,
  serverNow: () => Instant,
  url: string,
  init: RequestInit,
) {
  const fault = await weather(`${init.method} ${new URL(url).pathname}`);
  if (fault === 'dropped') throw new TypeError('Network request failed');
  if (fault && fault !== 'answer_lost') return STAND_INS[fault]();

  // A busy test machine is not one of the faults, so the client's timeout is left out.
  const response = await fetch(url, { ...init, signal: null });
  const body = await response.text();
  if (fault) throw new TypeError('Network request failed');
  // Node dates an answer by the machine's clock, not by the one that the test moves.
  const headers = new Headers(response.headers);
  headers.set('date', new Date(serverNow()).toUTCString());
  return new Response(body || null, { status: response.status, headers });
}
