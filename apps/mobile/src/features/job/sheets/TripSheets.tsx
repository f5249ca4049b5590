import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { tripsApi } from '@taxi/domain/api/trips';
import { approverOf } from '@taxi/domain/jobs/actions';
import { destinationOf } from '@taxi/domain/jobs/model';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { changeJob } from '@/sync';
import { RerouteSheet } from './RerouteSheet';

export function ClientMovedSheet(sheet: JobSheetProps) {
  const { t } = useTranslation(['trips', 'job']);
  return (
    <RerouteSheet
      {...sheet}
      end="pickup"
      words={{
        title: t('job:action.clientMoved'),
        field: t('moved.where'),
        confirm: t('moved.confirm'),
        explanation: t('moved.explanation'),
      }}
      save={({ address, pin }, { id, version }) =>
        changeJob(tripsApi.clientMoved, {
          params: { id },
          body: { pickupAddress: address, pickupLat: pin.lat, pickupLng: pin.lng, version },
        })
      }
    />
  );
}

export function ProposeDestinationSheet(sheet: JobSheetProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'proposal' });
  return (
    <RerouteSheet
      {...sheet}
      end="destination"
      asksWhy
      words={{
        title: t('title'),
        field: t('where'),
        confirm: t('confirm'),
        explanation: t('explanation', { name: approverOf(sheet.job) }),
      }}
      save={({ address, pin, reason }, { id, version }) =>
        changeJob(tripsApi.proposeDestination, {
          params: { id },
          body: { destAddress: address, destLat: pin.lat, destLng: pin.lng, reason, version },
        })
      }
    />
  );
}

export function SettleDestinationSheet(sheet: JobSheetProps) {
  const { t } = useTranslation(['trips', 'common']);
  return (
    <RerouteSheet
      {...sheet}
      end="destination"
      initial={{ address: sheet.job.destAddress, ...destinationOf(sheet.job) }}
      words={{
        title: t('provisional.title'),
        field: t('common:destination'),
        confirm: t('provisional.confirm'),
      }}
      save={({ address, pin }, current) => {
        // A colleague who settled it meanwhile is not overruled unseen.
        const { id, version } = current.destProvisional ? current : sheet.job;
        return changeJob(jobsApi.edit, {
          params: { id },
          body: { destAddress: address, destLat: pin.lat, destLng: pin.lng, destProvisional: false, version },
        });
      }}
    />
  );
}
