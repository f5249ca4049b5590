import { type Webhook, webhooksApi } from '@taxi/domain/api/partners';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { ConfirmButton, ErrorState, QueryView, RowsSkeleton, Screen, SwitchRow, toastError } from '@/ui';
import { useIntegrationChange, useWebhooks } from '../queries';
import { DeliveryLog } from './DeliveryLog';

const WEBHOOKS = '/integrations?tab=webhooks';

function RemoveButton({ webhook: { id, url } }: { webhook: Webhook }) {
  const { t } = useTranslation(['partners', 'common']);
  const remove = useIntegrationChange(async () => {
    await api(webhooksApi.remove, { params: { id } });
    router.dismissTo(WEBHOOKS);
  });

  return (
    <ConfirmButton
      variant="danger"
      label={t('common:delete')}
      question={t('webhooks.remove')}
      consequence={t('webhooks.removeMessage', { url })}
      onConfirm={() => remove.mutateAsync(undefined)}
    />
  );
}

export function WebhookScreen({ id }: { id: string }) {
  const { t } = useTranslation('partners');
  const webhooks = useWebhooks();
  const webhook = webhooks.data?.items.find((candidate) => candidate.id === id);
  const update = useIntegrationChange((active: boolean) =>
    api(webhooksApi.update, { params: { id }, body: { active } }),
  );

  return (
    <Screen
      layout="page"
      title={t('webhooks.one')}
      subtitle={webhook?.url}
      back={WEBHOOKS}
      actions={webhook && <RemoveButton webhook={webhook} />}
    >
      <QueryView query={webhooks} loading={<RowsSkeleton rows={6} />}>
        {() =>
          webhook ? (
            <>
              <SwitchRow
                title={t('webhooks.active')}
                subtitle={t('webhooks.activeHint')}
                value={webhook.active}
                onChange={(active) => update.mutate(active, { onError: toastError })}
              />
              <DeliveryLog webhook={webhook} />
            </>
          ) : (
            <ErrorState error="not_found" />
          )
        }
      </QueryView>
    </Screen>
  );
}
