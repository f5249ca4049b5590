import { orgsApi } from '@taxi/domain/api/orgs';
import type { Team } from './world';

/** Gives both companies the time zone where it is noon, so that neither their day nor their month ends in a test. */
export async function moveToMidday({ dispatcher, operator }: Team) {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  for (const admin of [dispatcher, operator]) await admin.api(orgsApi.update, { body: { timeZone } });
}
