import { text } from '@taxi/domain/common/fields';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { setServerAddress } from '@/sync/session/commands';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/form/fields';
import { useSubmit, useZodForm } from '@/ui/form/use-zod-form';
import { Column } from '@/ui/layout/stacks';

const ServerChoice = z.object({ address: text(300) });

export function ServerForm({ address, onSaved }: { address: string; onSaved: () => void }) {
  const { t } = useTranslation('auth');
  const form = useZodForm(ServerChoice, { address });
  const { submit, isSubmitting, field } = useSubmit(form, (typed) =>
    setServerAddress(typed.address).then(onSaved, () =>
      form.setError('address', { message: t('server.noAnswer') }),
    ),
  );
  return (
    <Column gap="lg">
      <TextField {...field('address')} kind="url" label={t('server.label')} placeholder="taxi.example.com" />
      <Button
        variant="primary"
        size="large"
        label={t('server.connect')}
        loading={isSubmitting}
        onPress={submit}
      />
    </Column>
  );
}
