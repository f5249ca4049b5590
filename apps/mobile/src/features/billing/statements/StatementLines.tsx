import { FlashList } from '@shopify/flash-list';
import { type StatementScope, statementsApi } from '@taxi/domain/api/billing';
import type { Statement, StatementLine } from '@taxi/domain/billing/statement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Column, EmptyState, makeStyles, Row, TabStrip, useLayout } from '@/ui';
import { useMay } from '../queries';
import { LineHeadings, LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { ReviewAll } from './ReviewAll';
import { Totals } from './Totals';

const FILTERS = {
  all: () => true,
  pending: (line) => line.review === 'pending',
  disputed: (line) => line.review === 'disputed',
  marked: (line) => line.warnings.length > 0,
} satisfies Record<string, (line: StatementLine) => boolean>;
const FILTER_NAMES = Object.keys(FILTERS) as (keyof typeof FILTERS)[];

interface StatementLinesProps {
  scope: StatementScope;
  statement: Statement;
  /** Scrolls away with the totals. */
  header: ReactNode;
  action: ReactNode;
}

export function StatementLines({ scope, statement, header, action }: StatementLinesProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const mayReview = useMay(statementsApi.approveAll);
  const counterpartName = sideOf(useMember()) === 'provider' ? 'customerName' : 'providerName';
  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = FILTER_NAMES.find((name) => name === show) ?? 'all';
  const [opened, setOpened] = useState<StatementLine | null>(null);
  const { month, lines, accounts } = statement;

  const tabs = FILTER_NAMES.map((value) => ({
    value,
    label: t(`statements.filter.${value}`),
    count: lines.filter(FILTERS[value]).length,
    countTone: value === 'disputed' ? ('danger' as const) : undefined,
  }));

  return (
    <>
      <FlashList
        data={lines.filter(FILTERS[filter])}
        keyExtractor={(line) => line.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            month={month}
            counterpart={accounts.length > 1 && item.caseRef ? item[counterpartName] : undefined}
            onOpen={setOpened}
          />
        )}
        ListHeaderComponent={
          <>
            <Column gap="lg" style={styles.top}>
              {header}
              <Row wrap gap="lg" align="flex-end" justify="space-between">
                <Totals totals={statement.totals} />
                {mayReview && <ReviewAll scope={scope} statement={statement} />}
                {action}
              </Row>
            </Column>
            <TabStrip tabs={tabs} value={filter} onChange={(name) => router.setParams({ show: name })} />
            {isDesk && <LineHeadings />}
          </>
        }
        ListEmptyComponent={<EmptyState icon={ListChecks} title={t('statements.noneInFilter')} />}
      />
      {opened && <LineSheet line={opened} month={month} onClose={() => setOpened(null)} />}
    </>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({ top: { padding: gutter, paddingBottom: space.md } }));
