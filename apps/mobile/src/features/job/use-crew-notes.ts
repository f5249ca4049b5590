import { strandedBy } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { useMember, useMembers, useVehicles } from '@/sync';

/** What only a dispatcher's own lists can tell about a job's driver and vehicle. */
export function useCrewNotes(job: Job) {
  const isDispatcher = useMember().role === 'dispatcher';
  const members = useMembers(isDispatcher).data;
  const vehicles = useVehicles(isDispatcher).data;
  const memberWith = (id: string | null) => (id ? members?.find((member) => member.id === id) : undefined);
  const driver = memberWith(job.driverId);
  const vehicle = job.vehicleId ? vehicles?.find(({ id }) => id === job.vehicleId) : undefined;
  return {
    stranded: strandedBy(job, driver, vehicle),
    driverPhone: driver?.phone,
    pencilledName: memberWith(job.pencilledDriverId)?.displayName,
  };
}
