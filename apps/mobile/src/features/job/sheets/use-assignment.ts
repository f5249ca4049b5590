import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { Instant } from '@taxi/domain/common/time';
import type { DriverOption } from '@taxi/domain/jobs/assignment';
import type { Job } from '@taxi/domain/jobs/model';
import { i18n } from '@/i18n';
import { useJobWrite } from '@/parts/job/use-job-write';
import { api, useJobsWhere } from '@/sync';
import { toast } from '@/ui';
import { inMinutes } from './ArrivalChips';
import { isTakenFrom } from './VehicleOptions';

const NOTICE_MS = 20_000;

/** A colleague may have given the driver a job while this sheet still showed them as free. */
async function warnIfBusier(job: Job, driver: DriverOption) {
  const { items } = await api(jobsApi.list, { query: { view: 'active', driverId: driver.id } });
  if (items.length <= driver.jobCount + 1) return;
  toast.warning(i18n.t('dispatch:alsoBusy', { name: driver.displayName }), {
    description: i18n.t('dispatch:alsoBusyDetail', { count: items.length }),
    duration: NOTICE_MS,
    action: { label: i18n.t('dispatch:open'), onClick: () => router.navigate(`/jobs/${job.id}`) },
  });
}

function announce(job: Job, assigned: Job, driver: DriverOption) {
  const id = `assigned ${job.id}`;
  if (driver.id === job.driverId && assigned.vehicleId !== job.vehicleId) {
    toast.success(i18n.t('dispatch:vehicle.changed', { plate: assigned.vehiclePlate ?? '' }), { id });
    return;
  }
  toast.success(i18n.t('job:assign.done', { name: driver.displayName }), { id });
  warnIfBusier(job, driver).catch(console.warn);
}

/** What the Assign sheet has chosen, and the sending of it. */
export function useAssignment(job: Job, onClose: () => void) {
  const { write, isWriting } = useJobWrite(job, { onSettled: onClose });
  const options = useQuery({
    queryKey: ['assign-options', job.id, job.version],
    queryFn: ({ signal }) => api(jobsApi.assignOptions, { params: { id: job.id } }, { signal }),
    // The ranking must not shift under the dispatcher's finger, nor be remembered for next time.
    staleTime: 'static',
    gcTime: 0,
  });
  // Undefined leaves the choice to the ranking.
  const [driverId, setDriverId] = useState<string | null>();
  const [vehicleId, chooseVehicle] = useState<string | null>();
  const [minutes, setMinutes] = useState<number | null>(null);
  const [failed, setFailed] = useState<{ driver: DriverOption; vehicleId: string; promisedAt?: Instant }>();

  const driver = options.data?.drivers.find(
    ({ id, refusal }) => !refusal && (driverId === undefined || id === driverId),
  );
  const wantedVehicleId = vehicleId === undefined ? driver?.vehicleId : vehicleId;
  const vehicle = options.data?.vehicles.find(
    (one) => one.id === wantedVehicleId && !isTakenFrom(driver?.id, one),
  );

  // When the answer is lost, the socket may still show that the assignment was made.
  const [made] = useJobsWhere(
    (current) =>
      current.id === job.id &&
      current.version > job.version &&
      current.driverId === failed?.driver.id &&
      current.vehicleId === failed.vehicleId,
  );
  const closeAsMade = useEffectEvent((assigned: Job) => {
    if (failed) announce(job, assigned, failed.driver);
    onClose();
  });
  useEffect(() => {
    if (made) closeAsMade(made);
  }, [made]);

  async function assign() {
    if (!driver || !vehicle) return;
    // Whatever happens next, the sheet stays on the driver whom the dispatcher confirmed.
    setDriverId(driver.id);
    // The same request again gets the first one's outcome.
    const promisedAt = minutes === null ? undefined : (failed?.promisedAt ?? inMinutes(minutes));
    const assigned = await write(jobsApi.assign, { driverId: driver.id, vehicleId: vehicle.id, promisedAt });
    if (assigned) {
      announce(job, assigned, driver);
      return;
    }
    setFailed({ driver, vehicleId: vehicle.id, promisedAt });
    void options.refetch();
  }

  return {
    options,
    driver,
    vehicle,
    minutes,
    isWriting,
    assign,
    chooseVehicle,
    chooseDriver: (id: string | null) => {
      if (id !== driver?.id) chooseVehicle(undefined);
      setDriverId(id);
    },
    chooseMinutes: (tapped: number) => {
      setMinutes(tapped === minutes ? null : tapped);
      setFailed(failed && { ...failed, promisedAt: undefined });
    },
  };
}
