import { readJson } from '@taxi/client/parse-json';
import { TappedJob } from '@taxi/client/queue/action';
import type { Outgoing } from '@taxi/client/outbox/outbox';
import { Refusal } from '@taxi/domain/common/refusals';
import { useEffect } from 'react';
import { i18n } from '@/i18n';
import { interruptedPhotos, pickPhotos, shrinkPhoto, type PhotoSource } from '@/platform/photos';
import { storage } from '@/platform/storage';
import { openSystemSettings } from '@/platform/system-settings';
import { currentMe, outbox } from '@/sync';
import { toast, toastError } from '@/ui';

/** Holds the job for as long as the camera or the picker is open. */
const awaitingKey = () => `awaiting-photo:${currentMe()?.userId}`;

function refuseAsNoPicture(): never {
  throw new Refusal('not_a_picture');
}

/** One bad file does not cost the others. */
async function queuePhotos(job: Outgoing['job'], uris: string[]) {
  let count = 0;
  for (const uri of uris) {
    try {
      await outbox().addPhoto(job, await shrinkPhoto(uri).catch(refuseAsNoPicture));
      count++;
    } catch (error) {
      toastError(error);
    }
  }
  if (count > 0) toast.success(i18n.t('photos:added', { count }));
}

const explainDeniedCamera = () =>
  toast.error(i18n.t('photos:cameraDenied'), {
    action: openSystemSettings && {
      label: i18n.t('photos:openSettings'),
      onClick: () => void openSystemSettings?.('app'),
    },
  });

export async function addPhotos(job: Outgoing['job'], source: PhotoSource) {
  // Not awaited: a browser opens its picker only straight after the tap.
  const noting = storage.setItem(awaitingKey(), JSON.stringify(TappedJob.parse(job))).catch(console.warn);
  try {
    const picked = await pickPhotos(source);
    if (picked === 'denied') explainDeniedCamera();
    else await queuePhotos(job, picked);
  } catch (error) {
    toastError(source === 'files' ? 'not_a_picture' : error);
  }
  await noting;
  await storage.removeItem(awaitingKey());
}

async function recoverPhotos() {
  const job = readJson(TappedJob, await storage.getItem(awaitingKey()));
  if (!job) return;
  await queuePhotos(job, await interruptedPhotos());
  await storage.removeItem(awaitingKey());
}

/** Mounted once: takes in a photo whose camera outlived the app's screen. */
export function PhotoRecovery() {
  useEffect(() => void recoverPhotos().catch(toastError), []);
  return null;
}
