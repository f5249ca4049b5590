import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { Instant } from '@taxi/domain/common/time';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import { isBooking } from '@taxi/domain/jobs/attention';
import { isTooLateToPromise } from '@taxi/domain/jobs/changes/promise';
import { fieldErrorText } from '@/i18n/error-text';
import { Button, DateTimeInput, Sheet } from '@/ui';
import { useInstant } from '@/parts/use-instant';
import { useJobSummary } from '../use-job-summary';
import { useJobWrite } from '@/parts/job/use-job-write';
import { ArrivalChips, inMinutes } from './ArrivalChips';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { SubmitButton } from '@/parts/SubmitButton';

export function PromiseSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('job');
  const { write, isWriting } = useJobWrite(job, { onSettled: onClose });
  const now = useInstant();
  const isFarOff = isBooking({ createdAt: now, scheduledAt: job.scheduledAt });
  const [exactTime, setExactTime] = useState(job.promisedAt ?? (isFarOff ? job.scheduledAt : null));
  const isPast = exactTime !== null && isTooLateToPromise(exactTime, now);
  const promise = (promisedAt: Instant | null) => write(jobsApi.promise, { promisedAt });
  return (
    <Sheet
      title={t('promise.title')}
      subtitle={useJobSummary(job)}
      onClose={onClose}
      footer={
        <>
          {job.promisedAt && <Button label={t('promise.withdraw')} onPress={() => promise(null)} />}
          <SubmitButton
            label={t('promise.confirm')}
            disabled={!exactTime || isPast || exactTime === job.promisedAt}
            loading={isWriting}
            onPress={() => promise(exactTime)}
          />
        </>
      }
    >
      {!isFarOff && <ArrivalChips minutes={null} onChange={(minutes) => promise(inMinutes(minutes))} />}
      <DateTimeInput
        timeZone={pickupTimeZone(job)}
        label={t('promise.exactTime')}
        value={exactTime}
        error={isPast ? fieldErrorText('already_past') : undefined}
        onChange={setExactTime}
      />
    </Sheet>
  );
}
