import { payerOf } from '@taxi/domain/billing/charge';
import { type Tariff, tariffInForce } from '@taxi/domain/billing/tariff';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, Divider, IconButton, Row, Section, Text } from '@/ui';
import { useCalendar } from '@/i18n/use-calendar';
import { TariffFacts } from './TariffFacts';
import type { TariffDraft } from './TariffSheet';

const TONES = { current: 'success', future: 'info', past: 'neutral' } as const;

export interface TariffGroup {
  title: string;
  description?: string;
  /** The company or customer whose jobs they price; null for the default. */
  payerId: string | null;
  tariffs: Tariff[];
}

interface TariffHistoryProps {
  group: TariffGroup;
  today: string;
  /** Left out for those who may only look. */
  actions?: { open: (draft: TariffDraft) => void; remove: (tariff: Tariff) => void };
}

/** The tariffs between one provider and one company, latest first, with the replaced ones folded away. */
export function TariffHistory({ group, today, actions }: TariffHistoryProps) {
  const { t } = useTranslation(['billing', 'common']);
  const calendar = useCalendar();
  const [showsPast, setShowsPast] = useState(false);
  const current = tariffInForce(group.tariffs, group.payerId, today);
  const stateOf = (tariff: Tariff) =>
    tariff === current ? 'current' : tariff.startsOn > today ? 'future' : 'past';
  const latestFirst = [...group.tariffs].sort((a, b) => b.startsOn.localeCompare(a.startsOn));
  const shown = latestFirst.filter((tariff) => showsPast || stateOf(tariff) !== 'past');
  const hidden = latestFirst.length - shown.length;

  const newPrices = actions && current && (
    <Button
      label={t('tariffs.copy')}
      onPress={() => actions.open({ tariff: { ...current, startsOn: today } })}
    />
  );
  return (
    <Section title={group.title} description={group.description} action={newPrices}>
      {shown.map((tariff, index) => {
        const from = t('tariffs.from', { date: calendar.day(tariff.startsOn) });
        const name = `${group.title} · ${from}`;
        return (
          <Column key={tariff.id} gap="md">
            {index > 0 && <Divider />}
            <Row>
              <Row grow wrap>
                <Text variant="bodyStrong">{from}</Text>
                <Badge tone={TONES[stateOf(tariff)]} label={t(`tariffs.state.${stateOf(tariff)}`)} />
                {payerOf(tariff) !== group.payerId && <Badge label={t('tariffs.default')} />}
              </Row>
              {actions && (
                <>
                  <IconButton
                    icon={Pencil}
                    label={`${t('common:edit')}: ${name}`}
                    onPress={() => actions.open({ tariff, editing: name })}
                  />
                  <IconButton
                    icon={Trash}
                    label={`${t('common:delete')}: ${name}`}
                    onPress={() => actions.remove(tariff)}
                  />
                </>
              )}
            </Row>
            <TariffFacts terms={tariff} />
          </Column>
        );
      })}
      {hidden > 0 && (
        <Row>
          <Button
            variant="ghost"
            label={t('tariffs.showPast', { count: hidden })}
            onPress={() => setShowsPast(true)}
          />
        </Row>
      )}
    </Section>
  );
}
