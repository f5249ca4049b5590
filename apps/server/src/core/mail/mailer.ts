import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@taxi/domain/common/time';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Config } from '../../config';
import type { Background } from '../../runtime/background';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Returns at once. Mail holds codes, so it waits in memory only, never in the database. */
  send(mail: Mail): void;
}

const TIMEOUT_MS = 10 * SECOND;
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
  if (!config.smtpUrl) return { send: (mail) => void process.stdout.write(printed(mail)) };

  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  function attempt(mail: Mail, retryDelays: number[]) {
    background.start('mail', async () => {
      try {
        await transport.sendMail({ ...mail, from: config.mailFrom, to: { name: '', address: mail.to } });
      } catch (error) {
        // The server's own words may quote the address, so only its codes are logged.
        const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
        const [delay, ...laterDelays] = responseCode >= 500 ? [] : retryDelays;
        log.error({ code, responseCode, willRetry: delay !== undefined }, 'could not send mail');
        if (delay) void sleep(delay, undefined, { ref: false }).then(() => attempt(mail, laterDelays));
      }
    });
  }

  return { send: (mail) => attempt(mail, RETRY_DELAYS_MS) };
}
