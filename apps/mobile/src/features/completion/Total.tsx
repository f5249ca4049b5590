import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import type { FormJob } from '@/sync';
import { Row, Text } from '@/ui';
import { figuresOf } from '@taxi/client/completion/typed-completion';
import type { CompletionForm } from './use-completion-form';

/** Stays beside the button, so that nobody sends an amount that they have not seen. */
export function Total({ job, form }: { job: FormJob; form: CompletionForm }) {
  const { t } = useTranslation(['completion', 'billing']);
  const { euros } = useFormat();
  const { totalEur, split } = figuresOf(job, useWatch({ control: form.control }));
  return (
    <>
      <Row justify="space-between" align="baseline">
        <Text color="textMuted">{t('total')}</Text>
        <Text variant="title">{totalEur === null ? '—' : euros(totalEur)}</Text>
      </Row>
      {split.clientEur > 0 && (
        <Text variant="heading" color="warning" align="right">
          {t('billing:price.collect', { amount: euros(split.clientEur) })}
        </Text>
      )}
    </>
  );
}
