import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../outside/loopback';
import { eventually } from '../../waiting';

export type Behaviour = 'work' | 'hang' | 'fail';
export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server that can be made to hang or to fail. */
export async function startMailbox() {
  const subjects = new Map<string, string>();
  const stalled: (() => void)[] = [];
  let behaviour: Behaviour = 'work';

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_from, _session, done) {
      const refuse = () => done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
      if (behaviour === 'work') done();
      else if (behaviour === 'fail') refuse();
      else stalled.push(refuse);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '' }) => {
        for (const { address } of envelope.rcptTo) subjects.set(address, subject);
        done();
      }, done);
    },
  });
  // Servers are killed in the middle of a message.
  server.on('error', () => undefined);
  const port = await listenOnLoopback(server.server);
  onTestFinished(() => server.close());

  return {
    url: `smtp://127.0.0.1:${port}`,
    behave(next: Behaviour) {
      behaviour = next;
      for (const refuse of stalled.splice(0)) refuse();
    },
    codeFor: (address: string) =>
      eventually(() => {
        const subject = subjects.get(address);
        if (!subjects.delete(address)) throw new Error(`No mail has come for ${address}.`);
        return subject!.slice(0, 8);
      }, 120_000),
  };
}
