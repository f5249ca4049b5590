import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Column, TextField } from '@/ui';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The usual reasons, each of which fills the field in one tap. */
  usual: string[];
  autoFocus?: boolean;
  optional?: boolean;
};

export function ReasonField<Values extends FieldValues, Output>({
  usual,
  autoFocus,
  optional,
  ...bound
}: Props<Values, Output>) {
  const { t } = useTranslation('job');
  const { field } = useController(bound);
  return (
    <Column gap="md">
      <ChipGroup
        layout="grid"
        autoFocus={autoFocus}
        label={t('reason.usual')}
        options={usual.map((reason) => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        {...bound}
        optional={optional}
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
      />
    </Column>
  );
}
