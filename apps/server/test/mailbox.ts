import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Attachment, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  attachments: Attachment[];
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

const REFUSING_DOMAINS: Record<string, number> = { 'refused.example': 550, 'busy.example': 451 };

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const unread: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = REFUSING_DOMAINS[address.split('@')[1] ?? ''];
      done(responseCode ? Object.assign(new Error('Not taken'), { responseCode }) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        unread.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, attachments })));
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that is killed mid-conversation resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function next(to: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(50_000);
    for (;;) {
      const index = unread.findIndex((mail) => mail.to === to);
      if (index >= 0) return unread.splice(index, 1)[0]!;
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    unread,
    /** Waits for the oldest unread mail to this address. */
    next,
    nextCode: async (to: string) => (await next(to)).subject.slice(0, 8),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
