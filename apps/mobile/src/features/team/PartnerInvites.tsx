import { useMutation, useQuery } from '@tanstack/react-query';
import { type PartnerInvite, partnerInvitesApi } from '@taxi/domain/api/partner-invites';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { allPages, api } from '@/sync';
import {
  Button,
  Column,
  FormSheet,
  ListRow,
  Section,
  Sheet,
  Text,
  TextField,
  toast,
  toastError,
  useSubmit,
  useZodForm,
} from '@/ui';
import { DeliveryTrouble } from './DeliveryTrouble';
import { refresh } from './queries';

/** Lets a company that is not on this server yet set itself up. */
export function PartnerInvites() {
  const { t } = useTranslation('team');
  const format = useFormat();
  const [isInviting, setInviting] = useState(false);
  const { data: invites = [] } = useQuery({
    queryKey: ['links', 'partner invites'],
    queryFn: () => allPages(partnerInvitesApi.list),
  });
  const revoke = useMutation({
    mutationFn: (id: string) => api(partnerInvitesApi.revoke, { params: { id } }),
    onSuccess: () => toast.success(t('invite.revoked')),
    onError: toastError,
    onSettled: () => refresh('links'),
  });
  return (
    <Section
      title={t('partner.title')}
      description={t('partner.description')}
      action={<Button icon={MailPlus} label={t('partner.open')} onPress={() => setInviting(true)} />}
    >
      <Column>
        {invites.map(({ id, email, expiresAt }) => (
          <ListRow
            key={id}
            title={email}
            subtitle={t('partner.pending', { date: format.date(expiresAt) })}
            trailing={
              <Button
                variant="ghost"
                label={t('invite.revoke')}
                loading={revoke.isPending && revoke.variables === id}
                onPress={() => revoke.mutate(id)}
              />
            }
          />
        ))}
      </Column>
      {isInviting && <PartnerInviteSheet onClose={() => setInviting(false)} />}
    </Section>
  );
}

function PartnerInviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const [made, setMade] = useState<PartnerInvite | null>(null);
  const form = useZodForm(partnerInvitesApi.create.body, { email: '' });
  const { submit, field } = useSubmit(form, async (body) => {
    setMade(await api(partnerInvitesApi.create, { body }));
    await refresh('links');
  });

  if (made) {
    return (
      <Sheet
        title={t(made.delivery === 'sent' ? 'invite.sentTitle' : 'invite.unsentTitle')}
        onClose={onClose}
        footer={<Button variant="primary" label={t('common:done')} onPress={onClose} />}
      >
        <DeliveryTrouble delivery={made.delivery} />
        <Text>{t('partner.made', { email: made.email })}</Text>
      </Sheet>
    );
  }

  return (
    <FormSheet
      control={form.control}
      title={t('partner.open')}
      submitLabel={t('invite.send')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...field('email')} kind="email" label={t('invite.email')} autoFocus />
    </FormSheet>
  );
}
