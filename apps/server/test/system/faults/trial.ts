import { expect, onTestFinished } from 'vitest';
import { completionData } from '../../builders';
import { startRelay } from '../../tcp-relay';
import { eventually } from '../../waiting';
import { Network } from '../support/patient-client';
import { startServer, type Settings } from '../support/command';
import { setUpCompanies, type Companies } from '../support/companies';
import { mailboxForTest } from '../support/site';
import { Fleet, type Ride } from './fleet';
import { openScreen } from './screen';

export const isLongRun = process.env.FAULTS === 'long';
const DRIVERS = 3;

/** Real server processes with a fleet at work on them. The test causes the faults, then calls `audit`. */
export async function startTrial(
  settings: Settings,
  instanceCount = 1,
  beforeWork?: (companies: Companies) => Promise<void>,
) {
  const mailbox = await mailboxForTest();
  const mailLine = await startRelay(mailbox.url);
  onTestFinished(mailLine.close);
  const allSettings = { SMTP_URL: mailLine.url, RATE_LIMIT: '0', LOG_LEVEL: 'warn', ...settings };
  const servers = await Promise.all(Array.from({ length: instanceCount }, () => startServer(allSettings)));
  const network = new Network(servers.map(({ url }) => url));
  const companies = await setUpCompanies(network, mailbox, DRIVERS);
  const { operator, dispatcher, drivers } = companies;
  const screens = [operator, dispatcher, ...drivers.map(({ client }) => client)].map(openScreen);
  await beforeWork?.(companies);
  const fleet = new Fleet(companies);
  onTestFinished(({ task }) => {
    if (task.result?.state === 'fail')
      console.error(servers.map(({ output }) => output.stderr.slice(-4000)).join('\n'));
  });

  async function auditRide(ride: Ride) {
    const job = await dispatcher.must('GET', `/jobs/${ride.id}`);
    const firstVersion = ride.writes[0]!.version;
    expect(ride.writes.map(({ version }) => version)).toEqual(
      ride.writes.map((_, index) => firstVersion + index),
    );
    expect(job).toMatchObject(ride.writes.at(-1)!);
    const statusEvents = job.events.filter(({ type }: { type: string }) => type === 'status');
    expect(statusEvents).toMatchObject(
      ride.writes.map(({ status }, index) => ({
        fromValue: ride.writes[index - 1]?.status ?? null,
        toValue: status,
      })),
    );
    expect(job.completion?.fareEur).toBe(
      job.status === 'completed' ? completionData(job).fareEur : undefined,
    );
    const { points } = await dispatcher.must('GET', `/jobs/${ride.id}/trace`);
    expect(points.map(({ at }: { at: string }) => at)).toEqual(ride.pingTimes);
  }

  return {
    ...companies,
    servers,
    network,
    mailbox,
    mailLine,
    screens,
    fleet,

    /** Ends one instance and starts it again on the same port. Gives its exit code. */
    async restart(index: number, signal: NodeJS.Signals) {
      const server = servers[index]!;
      const { exitCode } = await server.signal(signal);
      servers[index] = await startServer({ ...allSettings, PORT: new URL(server.url).port });
      return exitCode;
    },

    /** Every acknowledged write is there exactly once, nothing else is, and every screen agrees with the server. */
    async audit(title: string) {
      await fleet.progress(20);
      await fleet.stop();
      const stored = (await operator.listAll('/jobs')).map(({ caseRef }) => caseRef);
      expect(stored.toSorted()).toEqual(fleet.rides.map(({ caseRef }) => caseRef).toSorted());
      for (const ride of fleet.rides) await auditRide(ride);
      for (const { client, versions } of screens) {
        const truth = new Map((await client.listAll('/jobs')).map(({ id, version }) => [id, version]));
        await eventually(() => expect(versions).toEqual(truth));
      }
      expect(
        Object.keys(network.answers).filter((status) => status.startsWith('5') && status !== '503'),
      ).toEqual([]);
      for (const { child } of servers) expect(child.exitCode ?? child.signalCode).toBeNull();
      if (isLongRun) {
        console.log(
          `${title}: ${fleet.rides.length} jobs, ${fleet.acknowledged} acknowledged writes; answers`,
          network.answers,
        );
      }
    },
  };
}
