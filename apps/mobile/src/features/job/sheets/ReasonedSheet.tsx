import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Sheet } from '@/ui';
import { useJobSummary } from '../use-job-summary';
import type { JobSheetProps } from './open-sheet';
import { ReasonField } from './ReasonField';

type Props<Values extends FieldValues, Output> = JobSheetProps & {
  title: string;
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  usual: string[];
  footer: ReactNode;
  above?: ReactNode;
  below?: ReactNode;
};

/** A sheet that takes a reason, and asks before dropping one that was typed rather than tapped. */
export function ReasonedSheet<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { job, onClose, title, footer, above, below, control, name, usual } = props;
  const { t } = useTranslation();
  const reason: string = useWatch({ control, name });
  const [prefilled] = useState(reason);
  const [isAsking, setAsking] = useState(false);
  const wasTyped = !['', prefilled, ...usual].includes(reason);
  return (
    <Sheet
      title={title}
      subtitle={useJobSummary(job)}
      dismissible={!wasTyped}
      onClose={wasTyped ? () => setAsking(true) : onClose}
      footer={footer}
    >
      {above}
      <ReasonField control={control} name={name} usual={usual} />
      {below}
      <ConfirmSheet
        destructive
        open={isAsking}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}
