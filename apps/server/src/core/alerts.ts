import { pickupTimeZone } from '@taxi/domain/common/zones';
import { type AlertKind, alertKindsOf, audiencesOf } from '@taxi/domain/jobs/alerts';
import type { Job } from '@taxi/domain/jobs/model';
import { ownerFirst } from '@taxi/domain/jobs/open-alerts';
import { isLostToProvider, townWithoutClient } from '@taxi/domain/privacy/provider-copy';
import { v5 as derivedId } from 'uuid';
import { bulkWrite } from '../db/bulk-write';
import { type Database, type Transaction, violatedUnique } from '../db/database';
import type { Tables } from '../db/tables';
import type { Bus } from '../runtime/bus';
import type { Clock } from '../runtime/clock';
import { newId } from '../runtime/secrets';
import type { TaskRow, Tasks } from '../runtime/tasks';
import type { JobStore } from './jobs/store';

export type AlertRow = Tables['alerts'];

declare module '../runtime/bus' {
  interface BusMessages {
    alert: AlertRow;
  }
}

export type Alerts = ReturnType<typeof createAlerts>;

/** An alert is a row. The socket, polling and push all deliver that same row. */
export function createAlerts({
  db,
  bus,
  clock,
  tasks,
  jobs,
}: {
  db: Database;
  bus: Bus;
  clock: Clock;
  tasks: Tasks;
  jobs: JobStore;
}) {
  const deliveries: ((alert: AlertRow) => TaskRow[])[] = [];

  const alertsOf = (kind: AlertKind, job: Job, cause?: Parameters<typeof audiencesOf>[2]): AlertRow[] =>
    audiencesOf(kind, job, cause).map((audience) => ({
      ...ownerFirst(audience, job),
      isOpen: audience.role !== null,
      jobVersion: job.version,
      id: newId(),
      kind,
      jobId: job.id,
      scheduledAt: job.scheduledAt,
      pickupTimeZone: pickupTimeZone(job),
      pickupAddress:
        audience.orgId === job.providerOrgId && isLostToProvider(job)
          ? townWithoutClient(job.pickupAddress, job)
          : job.pickupAddress,
      createdAt: clock.now(),
    }));

  const raising = (alerts: AlertRow[]) => ({
    rows: { alerts, tasks: alerts.flatMap((alert) => deliveries.flatMap((deliver) => deliver(alert))) },
    afterCommit: () => alerts.forEach((alert) => bus.publish('alert', alert)),
  });

  jobs.addEffect(({ before, after, events }) => {
    const alerts = events.flatMap((event) =>
      alertKindsOf(event, before, after).flatMap((kind) =>
        alertsOf(kind, after, { causedBy: event.actorId, formerDriverId: before?.driverId }),
      ),
    );
    return alerts.length > 0 ? raising(alerts) : undefined;
  });

  return {
    /** Adds tasks that commit with every alert. */
    addDelivery: (deliver: (alert: AlertRow) => TaskRow[]): void => void deliveries.push(deliver),

    /** For what happens to jobs without changing them. */
    async raiseIn(
      tx: Transaction,
      kind: AlertKind,
      about: Job[],
      cause?: { causedBy: string },
    ): Promise<void> {
      const { rows, afterCommit } = raising(about.flatMap((job) => alertsOf(kind, job, cause)));
      await bulkWrite(tx, [rows]);
      tx.afterCommit(afterCommit);
      tx.afterCommit(() => tasks.wakeFor(rows.tasks));
    },

    /** Delivers an owner's alert to the next owner, or to every operator. It keeps its id, so no device shows it twice. */
    async passOn(
      tx: Transaction,
      alertId: string,
      to: { role: 'operator' } | { memberId: string },
    ): Promise<void> {
      const passed = await tx.sql
        .updateTable('alerts')
        .set(to)
        .where('id', '=', alertId)
        .where('role', 'is', null)
        .returningAll()
        .execute();
      const { rows, afterCommit } = raising(passed);
      await bulkWrite(tx, [{ tasks: rows.tasks }]);
      tx.afterCommit(afterCommit);
      tx.afterCommit(() => tasks.wakeFor(rows.tasks));
    },

    /** For a timer: however often it is called with one `key`, on however many instances, it alerts once. */
    async raiseOnce(kind: AlertKind, job: Job, key: string): Promise<void> {
      const alerts = alertsOf(kind, job).map((alert) => ({
        ...alert,
        id: derivedId(`${kind} ${key} ${alert.orgId}`, job.id),
      }));
      const { rows, afterCommit } = raising(alerts);
      try {
        await bulkWrite(db, [rows]);
      } catch (error) {
        if (violatedUnique(error) === 'alerts_pkey') return;
        throw error;
      }
      afterCommit();
      tasks.wakeFor(rows.tasks);
    },
  };
}
