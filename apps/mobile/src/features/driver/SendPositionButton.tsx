import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { locator } from '@/platform/location';
import { useOnline } from '@/sync';
import { Button, toast, toastError } from '@/ui';
import { askForLocation, givesFixes, useLocationAccess } from './tracking/access';
import { recorder } from './tracking/device';

async function sendPosition(): Promise<boolean> {
  const isAllowed = givesFixes(useLocationAccess.getState()) || givesFixes(await askForLocation());
  const fix = isAllowed ? await locator.currentFix() : null;
  if (fix) await recorder.sendOnce(fix);
  return fix !== null;
}

export function SendPositionButton() {
  const { t } = useTranslation('driver');
  const isOnline = useOnline();
  const send = useMutation({
    mutationFn: sendPosition,
    onSuccess(wasFound) {
      if (wasFound) toast.success(t(isOnline ? 'location.sent' : 'location.kept'));
      else toast.error(t('location.noFix'));
    },
    onError: toastError,
  });
  return (
    <Button
      icon={LocateFixed}
      label={t('location.sendOnce')}
      loading={send.isPending}
      onPress={send.mutate}
    />
  );
}
