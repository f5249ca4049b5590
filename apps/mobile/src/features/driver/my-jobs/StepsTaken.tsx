import { DriverStep, type JobStatus } from '@taxi/domain/jobs/status';
import { StepBar } from '@/ui';

const STEPS: JobStatus[] = ['assigned', ...DriverStep.options];

/** How far along the ride is, to be read from arm's length. The status beside it says the same in words. */
export function StepsTaken({ status }: { status: JobStatus }) {
  return <StepBar large steps={STEPS} current={status} />;
}
