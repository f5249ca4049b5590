import { useMutation } from '@tanstack/react-query';
import { invitesApi } from '@taxi/domain/api/orgs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Avatar, Button, ListRow, toast, toastError } from '@/ui';
import { refresh, useInvites } from './queries';

export function OpenInvites() {
  const { t } = useTranslation(['team', 'common']);
  const format = useFormat();
  const { data: invites = [] } = useInvites();
  const revoke = useMutation({
    mutationFn: (id: string) => api(invitesApi.revoke, { params: { id } }),
    onSuccess: () => toast.success(t('invite.revoked')),
    onError: toastError,
    onSettled: () => refresh('members'),
  });
  return invites.map(({ id, email, role, expiresAt }) => (
    <ListRow
      key={id}
      leading={<Avatar />}
      title={email}
      subtitle={t('invite.pending', { role: t(`common:role.${role}`), date: format.date(expiresAt) })}
      trailing={
        <Button
          variant="ghost"
          label={t('invite.revoke')}
          loading={revoke.isPending && revoke.variables === id}
          onPress={() => revoke.mutate(id)}
        />
      }
    />
  ));
}
