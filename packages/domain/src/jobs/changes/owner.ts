import type { Member } from '../../orgs/model';
import type { JobRecord } from '../model';
import { type Act, changed, eventOf, type JobChange, noted, permit } from './change';

export type Owner = Pick<Member, 'id' | 'displayName'>;

export function changeOwner(act: Act, job: JobRecord, owner: Owner, version?: number): JobChange {
  permit(act, job, 'changeOwner', version);
  if (job.ownerId === owner.id) return noted(job);
  return changed(act, job, { ownerId: owner.id }, eventOf(act, 'owner', { toValue: owner.displayName }));
}
