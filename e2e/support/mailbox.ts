import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../../apps/server/test/waiting';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const unread: { to: string[]; mail: ParsedMail }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        unread.push({ to: envelope.rcptTo.map(({ address }) => address), mail });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    /** Waits for a mail to this address whose subject starts with a code, and takes the newest. */
    signInCode: (email: string) =>
      eventually(() => {
        const index = unread.findLastIndex(
          ({ to, mail }) => to.includes(email) && /^[A-Z\d]{8}\b/.test(mail.subject!),
        );
        if (index === -1) throw new Error(`No code has been mailed to ${email}.`);
        return unread.splice(index, 1)[0]!.mail.subject!.slice(0, 8);
      }),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
