import { MAX_SUPPLEMENTS } from '@taxi/domain/billing/tariff';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, Row, Section, TextField } from '@/ui';
import type { TariffControl } from './tariff-form';

const BLANK = { amountEur: '', fromPassengers: '', nights: '' };
const USUAL = [
  ['airport', BLANK],
  ['largeCar', { ...BLANK, fromPassengers: '5' }],
  ['specialNights', { ...BLANK, nights: '24/12, 31/12' }],
  ['other', { ...BLANK, name: '' }],
] as const;

export function SupplementFields({ control }: { control: TariffControl }) {
  const { t } = useTranslation('billing');
  const { fields, append, remove } = useFieldArray({ control, name: 'supplements' });
  const names = useWatch({ control, name: 'supplements' }).map(({ name }) => name);
  const offered = USUAL.map(([key, values]) => ({ label: t(`supplements.${key}`), values })).filter(
    ({ label }) => fields.length < MAX_SUPPLEMENTS && !names.includes(label),
  );
  const field = (index: number, name: 'name' | keyof typeof BLANK) =>
    ({ grow: true, control, name: `supplements.${index}.${name}`, label: t(`supplements.${name}`) }) as const;

  return (
    <Section title={t('supplements.title')} description={t('supplements.hint')}>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="md" role="group" aria-label={names[index] || t('supplements.other')}>
          <Row gap="md" align="flex-start">
            <TextField {...field(index, 'name')} />
            <TextField {...field(index, 'amountEur')} kind="decimal" unit="€" />
          </Row>
          <Row gap="md" align="flex-start">
            <TextField {...field(index, 'fromPassengers')} kind="integer" />
            <TextField {...field(index, 'nights')} placeholder={t('supplements.nightsFormat')} />
          </Row>
          <Row>
            <Button icon={X} label={t('supplements.remove')} onPress={() => remove(index)} />
          </Row>
          <Divider />
        </Column>
      ))}
      <Row wrap gap="xs">
        {offered.map(({ label, values }) => (
          <Button
            key={label}
            icon={Plus}
            label={label}
            onPress={() =>
              append(
                { name: label, ...values },
                { focusName: field(fields.length, 'name' in values ? 'name' : 'amountEur').name },
              )
            }
          />
        ))}
      </Row>
    </Section>
  );
}
