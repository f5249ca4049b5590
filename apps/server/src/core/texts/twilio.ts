import type { Language } from '@taxi/domain/common/fields';
import { SECOND } from '@taxi/domain/common/time';
import type { TextFailure, TextOutcome } from '@taxi/domain/texts/outcomes';
import type { FastifyBaseLogger } from 'fastify';
import type { TextConfig } from '../../settings/texts';

/** What the gateway took, by the id that it gave it. */
export interface Receipt {
  sid: string;
  isCall: boolean;
}

const TIMEOUT_MS = 8 * SECOND;
/** Twilio would otherwise keep a text queued for ten hours, long after the taxi has gone. */
const VALID_FOR_S = 600;
const RING_FOR_S = 40;
/** A call is billed by the minute, and a voicemail would listen for ever. */
const LONGEST_CALL_S = 60;
const VOICES = { en: 'en-GB', es: 'es-ES' } as const satisfies Record<Language, string>;

/** Twilio's codes for a number that is invalid, or cannot take a text. */
const BAD_NUMBER_CODES: unknown[] = [13223, 13224, 21211, 21217, 21614];

// A status that is not listed may still change.
const TEXT_ENDINGS: Partial<Record<string, TextOutcome>> = {
  delivered: 'delivered',
  read: 'delivered',
  undelivered: 'undelivered',
  failed: 'undelivered',
  canceled: 'undelivered',
};
const CALL_ENDINGS: Partial<Record<string, TextOutcome>> = {
  completed: 'answered',
  busy: 'not_answered',
  'no-answer': 'not_answered',
  canceled: 'not_answered',
  failed: 'undelivered',
};

export async function connectTwilio(config: TextConfig, log: FastifyBaseLogger, timeout = TIMEOUT_MS) {
  // It is large, so a server with no gateway never loads it.
  const { default: twilio } = await import('twilio');
  // At the level `debug`, which the environment could set, it prints numbers and links.
  const client = twilio(config.accountSid, config.authToken, { timeout, logLevel: 'silent' });
  client.api.baseUrl = config.url;

  function failureOf(error: unknown): TextFailure {
    // Twilio's own words quote the number, so only its codes are logged.
    const { code, status = 0 } = error as { code?: string | number; status?: number };
    log.error({ code, status }, 'the SMS and voice gateway failed');
    if (BAD_NUMBER_CODES.includes(code)) return 'bad_number';
    return status >= 400 && status < 500 && status !== 429 ? 'refused' : 'gateway_down';
  }

  const text = (to: string, body: string) =>
    client.messages.create({ to, from: config.sender, body, validityPeriod: VALID_FOR_S });

  function call(to: string, words: string, language: Language) {
    const twiml = new twilio.twiml.VoiceResponse();
    twiml.say({ language: VOICES[language], loop: 3 }, words);
    return client.calls.create({
      to,
      from: config.number,
      twiml,
      timeout: RING_FOR_S,
      timeLimit: LONGEST_CALL_S,
    });
  }

  return {
    send: (to: string, words: string, spokenIn?: Language): Promise<Receipt | TextFailure> =>
      (spokenIn ? call(to, words, spokenIn) : text(to, words)).then(
        ({ sid }) => ({ sid, isCall: spokenIn !== undefined }),
        failureOf,
      ),

    /** Undefined while it is on its way, or when the gateway cannot say. */
    async outcomeOf({ sid, isCall }: Receipt): Promise<TextOutcome | undefined> {
      try {
        return isCall
          ? CALL_ENDINGS[(await client.calls(sid).fetch()).status]
          : TEXT_ENDINGS[(await client.messages(sid).fetch()).status];
      } catch (error) {
        failureOf(error);
        return undefined;
      }
    },
  };
}
