import { useMutation } from '@tanstack/react-query';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deskApi } from '@taxi/domain/api/desk';
import { isInSight } from '@taxi/domain/jobs/status';
import { OwnerOptions, useColleagues } from '@/features/job';
import { SubmitButton } from '@/parts/SubmitButton';
import { api, refreshMe, updateMe, useJobsWhere, useMember } from '@/sync';
import { Banner, Button, IconButton, Sheet, Text, toast, toastError, useLayout } from '@/ui';

const useAway = () =>
  useMutation({ mutationFn: (away: boolean) => updateMe({ away }), onError: (error) => toastError(error) });

export function AwayNotice() {
  const { t } = useTranslation('desk', { keyPrefix: 'handOver' });
  const { mutate, isPending } = useAway();
  if (!useMember().away) return null;
  return (
    <Banner
      bleeds
      message={t('whileAway')}
      action={<Button label={t('back')} loading={isPending} onPress={() => mutate(false)} />}
    />
  );
}

export function HandOverButton() {
  const { t } = useTranslation('desk', { keyPrefix: 'handOver' });
  const HeaderButton = useLayout().isWide ? Button : IconButton;
  const [isOpen, setOpen] = useState(false);
  if (useColleagues().length === 0) return null;
  return (
    <>
      <HeaderButton icon={ArrowRightLeft} label={t('title')} onPress={() => setOpen(true)} />
      {isOpen && <HandOverSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function HandOverSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('desk', { keyPrefix: 'handOver' });
  const member = useMember();
  const colleagues = useColleagues();
  const count = useJobsWhere((job) => job.ownerId === member.id && isInSight(job)).length;
  const [chosenId, choose] = useState(colleagues.length === 1 ? (colleagues[0]?.id ?? null) : null);
  const away = useAway();
  const handOver = useMutation({
    mutationFn: (ownerId: string) => api(deskApi.handOver, { body: { ownerId } }),
    onError: (error) => toastError(error),
    onSuccess({ handedOver }) {
      toast.success(t('done', { count: handedOver }));
      refreshMe().catch(console.warn);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('title')}
      subtitle={t('yours', { count })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('stepAway')}
            loading={away.isPending}
            onPress={() => away.mutate(true, { onSuccess: onClose })}
          />
          <SubmitButton
            label={t('confirm')}
            disabled={chosenId === null}
            loading={handOver.isPending}
            onPress={() => chosenId && handOver.mutate(chosenId)}
          />
        </>
      }
    >
      <Text color="textMuted">{t('explanation')}</Text>
      <OwnerOptions operators={colleagues} selectedId={chosenId} onChange={choose} />
    </Sheet>
  );
}
