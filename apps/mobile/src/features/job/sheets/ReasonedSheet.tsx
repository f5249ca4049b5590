import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { GuardedSheet } from '@/ui';
import { useJobSummary } from '../use-job-summary';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { ReasonField } from '@/parts/ReasonField';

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
  const reason: string = useWatch({ control, name });
  const [prefilled] = useState(reason);
  const wasTyped = !['', prefilled, ...usual].includes(reason);
  return (
    <GuardedSheet
      title={title}
      subtitle={useJobSummary(job)}
      hasTypedText={wasTyped}
      onClose={onClose}
      footer={footer}
    >
      {above}
      <ReasonField control={control} name={name} usual={usual} autoFocus={!above} />
      {below}
    </GuardedSheet>
  );
}
