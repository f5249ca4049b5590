import { trackingApi } from '@taxi/domain/api/tracking';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { ConfirmButton, toast, type ButtonProps } from '@/ui';

type Props = { jobId: string; onRevoked?: () => void } & Pick<ButtonProps, 'style' | 'variant' | 'listed'>;

export function RevokeLinksButton({ jobId, onRevoked, ...look }: Props) {
  const { t } = useTranslation('partners');

  async function revoke() {
    await api(trackingApi.revokeLinks, { params: { id: jobId } });
    toast.success(t('tracking.revoked'));
    onRevoked?.();
  }

  return (
    <ConfirmButton
      {...look}
      label={t('tracking.revoke')}
      question={t('tracking.revokeQuestion')}
      consequence={t('tracking.revokeMessage')}
      onConfirm={revoke}
    />
  );
}
