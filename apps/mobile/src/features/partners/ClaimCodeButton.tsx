import { useMutation } from '@tanstack/react-query';
import { claimsApi } from '@taxi/domain/api/claims';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { api } from '@/sync';
import { Button, CopyableCode, Sheet, Text, toast, toastError } from '@/ui';
import { CopyButton } from './CopyButton';
import { whatsAppLink } from './message-links';

/** Gives a provider with no account the code for its record, with no need for mail or an SMS gateway. */
export function ClaimCodeButton({ providerOrgId: id }: { providerOrgId: string }) {
  const { t } = useTranslation(['joining', 'partners']);
  const make = useMutation({
    mutationFn: () => api(claimsApi.handOver, { params: { id } }),
    onError: toastError,
  });
  const made = make.data;

  async function send(phone: string | null, message: string) {
    if (!(await openLink(whatsAppLink(phone, message)))) toast.error(t('partners:tracking.noApp'));
  }

  return (
    <>
      <Button
        icon={UserPlus}
        label={t('handOver.title')}
        loading={make.isPending}
        onPress={() => make.mutate()}
      />
      {made && (
        <Sheet
          title={t('handOver.title')}
          onClose={make.reset}
          footer={
            <>
              <Button
                icon={MessageCircle}
                label={t('partners:tracking.whatsApp')}
                onPress={() => send(made.phone, made.message)}
              />
              <CopyButton text={made.message} label={t('handOver.copy')} />
            </>
          }
        >
          <Text>{t('handOver.lead')}</Text>
          <CopyableCode code={made.code} />
        </Sheet>
      )}
    </>
  );
}
