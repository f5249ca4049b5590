import type { Job } from '@taxi/domain/jobs/model';
import { isHeld } from '@taxi/domain/jobs/status';
import { strandedBy } from '@taxi/domain/jobs/stranded';
import { useInstant } from '@/parts/use-instant';
import { useJobsWhere, useMember, useMembers, useVehicles } from '@/sync';

/** What only a dispatcher's own lists can tell about a job's driver and vehicle. */
export function useCrewNotes(job: Job) {
  const isDispatcher = useMember().role === 'dispatcher';
  const { data: members = [] } = useMembers(isDispatcher);
  const { data: vehicles = [] } = useVehicles(isDispatcher);
  const held = useJobsWhere((other) => other.vehicleId === job.vehicleId && isHeld(other.status));
  const now = useInstant();
  const memberWith = (id: string | null) => (id ? members.find((member) => member.id === id) : undefined);
  return {
    stranded: isDispatcher ? strandedBy(job, { members, vehicles, held }, now) : null,
    driverPhone: memberWith(job.driverId)?.phone,
    pencilledName: memberWith(job.pencilledDriverId)?.displayName,
  };
}
