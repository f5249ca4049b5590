import type { Supplement } from '@taxi/domain/billing/tariff';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Chip, Field, Row } from '@/ui';

interface Props {
  supplements: readonly Supplement[];
  /** By name. */
  ticked: readonly string[];
  onChange: (ticked: string[]) => void;
}

export function SupplementChips({ supplements, ticked, onChange }: Props) {
  const { t } = useTranslation('billing');
  const { euros } = useFormat();
  if (supplements.length === 0) return null;
  const toggle = (tapped: string) =>
    onChange(
      supplements.map(({ name }) => name).filter((name) => ticked.includes(name) !== (name === tapped)),
    );
  return (
    <Field label={t('supplements.title')}>
      <Row wrap role="group" aria-label={t('supplements.title')}>
        {supplements.map(({ name, amountEur }, index) => (
          <Chip
            key={index}
            label={`${name} · ${euros(amountEur)}`}
            selected={ticked.includes(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </Row>
    </Field>
  );
}
