import type { StatementTotals } from '@taxi/domain/billing/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Fact, Row, Text, useLayout } from '@/ui';

export function Totals({ totals }: { totals: StatementTotals }) {
  const { t } = useTranslation('billing');
  const { euros, number } = useFormat();
  const { isPhone } = useLayout();
  return (
    <Row wrap gap="xl" align="flex-end" style={{ flexShrink: 1, rowGap: 12 }}>
      <Fact label={t('statements.total')}>
        <Text variant="display">{euros(totals.totalEur)}</Text>
      </Fact>
      <Row wrap gap={isPhone ? 'lg' : 'xl'} style={{ flexShrink: 1 }}>
        <Fact label={t('statements.jobs')}>{number(totals.jobs)}</Fact>
        <Fact label={t('statements.net')}>{euros(totals.netEur)}</Fact>
        <Fact label={t('statements.vat')}>{euros(totals.vatEur)}</Fact>
        <Fact label={t('statements.tolls')}>{euros(totals.tollsEur)}</Fact>
        {totals.collectedEur !== 0 && (
          <Fact label={t('price.paidByClients')}>{euros(totals.collectedEur)}</Fact>
        )}
      </Row>
    </Row>
  );
}
