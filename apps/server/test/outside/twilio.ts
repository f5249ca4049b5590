import { randomBytes } from 'node:crypto';
import type { Answer, Received } from './loopback-server';

const ACCOUNT = `AC${'0'.repeat(32)}`;
const TOKEN = 'a-token-for-tests';
const ROUTE = new RegExp(`^/2010-04-01/Accounts/${ACCOUNT}/(Messages|Calls)(?:/(\\w{34}))?\\.json$`);

export const twilioSettings = (url: string) => ({
  TWILIO_URL: url,
  TWILIO_ACCOUNT_SID: ACCOUNT,
  TWILIO_AUTH_TOKEN: TOKEN,
  TWILIO_NUMBER: '+34910000000',
  SMS_COUNTRIES: 'ES,FR,DE,PT,GB',
});

export const twilioError = (status: number, code: number): Answer => ({
  status,
  json: { code, status, message: 'Refused', more_info: `https://www.twilio.com/docs/errors/${code}` },
});

/** Twilio's Message and Call resources, as its library's types describe them. Give `answer` to a loopback server. */
export function createTwilio() {
  const taken: { sid: string; isCall: boolean; to: string; words: string; form: URLSearchParams }[] = [];
  /** What becomes of each text and call, and how the next ones are answered instead of being taken. */
  const fate = { text: 'delivered', call: 'no-answer', faults: [] as (Answer | 'hang')[] };

  function answer({ method, path, headers, body }: Received): Answer | 'hang' {
    if (headers.authorization !== `Basic ${btoa(`${ACCOUNT}:${TOKEN}`)}`) return twilioError(401, 20003);
    const [, resource, askedSid] = ROUTE.exec(path) ?? [];
    const isCall = resource === 'Calls';
    if (method === 'GET' && taken.some(({ sid }) => sid === askedSid))
      return { status: 200, json: { sid: askedSid, status: isCall ? fate.call : fate.text } };
    if (method !== 'POST' || !resource || askedSid) return twilioError(404, 20404);

    const form = new URLSearchParams(body.toString());
    const [to, words] = [form.get('To') ?? '', form.get(isCall ? 'Twiml' : 'Body')];
    if (!/^\+[1-9]\d{6,14}$/.test(to)) return twilioError(400, 21211);
    if (!form.get('From')) return twilioError(400, isCall ? 21213 : 21603);
    if (!words) return twilioError(400, isCall ? 21205 : 21602);
    const fault = fate.faults.shift();
    if (fault) return fault;

    const sid = `${isCall ? 'CA' : 'SM'}${randomBytes(16).toString('hex')}`;
    taken.push({ sid, isCall, to, words, form });
    return { status: 201, json: { sid, account_sid: ACCOUNT, to, status: 'queued' } };
  }

  return { answer, taken, fate };
}
