import {
  type LinkedProvider,
  REMINDS_TOO_LATE,
  remindsInTime,
  Waits,
} from '@taxi/domain/escalation/settings';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typedNumber } from '@taxi/domain/common/typed-number';
import { FormSheet, SwitchField, TextField, useZodForm } from '@/ui';

const WaitsForm = z
  .object({
    remindAfterMin: typedNumber(Waits.shape.remindAfterMin),
    escalateAfterMin: typedNumber(Waits.shape.escalateAfterMin),
    takesForwarded: z.boolean(),
  })
  .refine(remindsInTime, REMINDS_TOO_LATE);

interface WaitsSheetProps {
  provider: LinkedProvider;
  onSave: (provider: LinkedProvider) => void;
  onClose: () => void;
}

export function WaitsSheet({ provider, onSave, onClose }: WaitsSheetProps) {
  const { t } = useTranslation(['partners', 'common']);
  const { control, handleSubmit } = useZodForm(WaitsForm, {
    remindAfterMin: String(provider.remindAfterMin),
    escalateAfterMin: String(provider.escalateAfterMin),
    takesForwarded: provider.takesForwarded,
  });
  const submit = () => void handleSubmit((values) => onSave({ ...provider, ...values }))();
  const minutes = { control, kind: 'integer', unit: 'min', onSubmitEditing: submit } as const;

  return (
    <FormSheet
      control={control}
      title={provider.providerName}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField {...minutes} name="remindAfterMin" label={t('escalation.remindAfter')} />
      <TextField {...minutes} name="escalateAfterMin" label={t('escalation.escalateAfter')} />
      <SwitchField
        control={control}
        name="takesForwarded"
        label={t('escalation.takesForwarded')}
        hint={t('escalation.takesForwardedHint')}
      />
    </FormSheet>
  );
}
