import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@taxi/domain/common/time';
import type { MailDelivery } from '@taxi/domain/orgs/model';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import type { Background } from '../../runtime/background';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Returns at once. Mail holds codes, so it waits in memory only, never in the database. */
  send(mail: Mail): void;
  /** Sends, and waits a few seconds for the relay's word, for someone who is told that it went. Never throws. */
  deliver(mail: Mail): Promise<MailDelivery>;
}

const TIMEOUT_MS = 10 * SECOND;
/** Well inside the 10 s after which the app gives a request up. */
const PATIENCE_MS = 4 * SECOND;
const RETRY_DELAYS_MS = [2, 10, 30, 120].map((seconds) => seconds * SECOND);

const printed = ({ to, subject, text }: Mail) =>
  `\nMail to ${to} (set SMTP_URL to send it)\nSubject: ${subject}\n\n${text}\n\n`;

export function createMailer({
  config,
  log,
  background,
}: {
  config: Config;
  log: FastifyBaseLogger;
  background: Background;
}): Mailer {
  if (!config.smtpUrl) {
    const send = (mail: Mail) => void process.stdout.write(printed(mail));
    return {
      send,
      deliver(mail) {
        send(mail);
        return Promise.resolve('printed');
      },
    };
  }

  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  function attempt(mail: Mail, retryDelays: number[], report?: (delivery: MailDelivery) => void) {
    background.start('mail', async () => {
      try {
        await transport.sendMail({ ...mail, from: config.mailFrom, to: { name: '', address: mail.to } });
        report?.('sent');
      } catch (error) {
        // The server's own words may quote the address, so only its codes are logged.
        const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
        const [delay, ...laterDelays] = responseCode >= 500 ? [] : retryDelays;
        log.error({ code, responseCode, willRetry: delay !== undefined }, 'could not send mail');
        report?.(delay ? 'delayed' : 'refused');
        if (delay) void sleep(delay, undefined, { ref: false }).then(() => attempt(mail, laterDelays));
      }
    });
  }

  return {
    send: (mail) => attempt(mail, RETRY_DELAYS_MS),
    deliver: (mail) =>
      new Promise((report) => {
        setTimeout(report, PATIENCE_MS, 'delayed').unref();
        attempt(mail, RETRY_DELAYS_MS, report);
      }),
  };
}

/** Mails once the transaction has committed, and writes how it went into the answer before that is sent. */
export function answerWithDelivery<Answer extends object>(
  tx: Transaction,
  mailer: Mailer,
  mail: Mail,
  answer: Answer,
): Answer & { delivery?: MailDelivery } {
  tx.afterCommit(async () => Object.assign(answer, { delivery: await mailer.deliver(mail) }));
  return answer;
}
