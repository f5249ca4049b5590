import { FlashList } from '@shopify/flash-list';
import { type StatementScope, statementsApi } from '@taxi/domain/api/billing';
import { hasDifferences, type Statement, type StatementLine } from '@taxi/domain/billing/statement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Column, EmptyState, makeStyles, Row, TabStrip, useLayout, useTabParam } from '@/ui';
import { MergeOffers } from '../customers/MergeOffers';
import { useMay } from '../queries';
import { AccountActions } from './AccountActions';
import { LineHeadings, LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { ReviewAll } from './ReviewAll';
import { Totals } from './Totals';
import { useLineCursor } from './use-line-cursor';

const FILTERS = {
  all: () => true,
  pending: (line) => line.review === 'pending',
  disputed: (line) => line.review === 'disputed',
  marked: hasDifferences,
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
  const mayReview = useMay(statementsApi.disputeAll);
  const counterpartName = sideOf(useMember()) === 'provider' ? 'customerName' : 'providerName';
  const [filter, showFilter] = useTabParam('show', FILTER_NAMES, 'all');
  const [opened, setOpened] = useState<StatementLine | null>(null);
  const { month, lines, accounts } = statement;
  const [only, another] = accounts;

  const shown = lines.filter(FILTERS[filter]);
  const { list, moveTo, idToFocus, onFocused } = useLineCursor(shown);

  function open(line: StatementLine) {
    moveTo(shown.findIndex(({ id }) => id === line.id));
    setOpened(line);
  }

  function changeFilter(name: typeof filter) {
    moveTo(-1);
    showFilter(name);
  }

  const tabs = FILTER_NAMES.map((value) => ({
    value,
    label: t(`statements.filter.${value}`),
    count: lines.filter(FILTERS[value]).length,
    countTone: value === 'disputed' ? ('danger' as const) : undefined,
  }));

  const head = (
    <>
      <Column gap="lg" style={styles.top}>
        <MergeOffers />
        {header}
        <Row wrap gap="lg" align="flex-end" justify="space-between">
          <Totals totals={statement.totals} />
          {mayReview && <ReviewAll scope={scope} statement={statement} />}
          {action}
        </Row>
        {only && !another && <AccountActions statement={statement} account={only} />}
      </Column>
      <TabStrip tabs={tabs} value={filter} onChange={changeFilter} />
      {isDesk && shown.length > 0 && <LineHeadings />}
    </>
  );

  return (
    <>
      {/* A desk has room to keep the totals and the columns' names in view. */}
      {isDesk && head}
      <FlashList
        ref={list}
        data={shown}
        keyExtractor={(line) => line.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            month={month}
            counterpart={accounts.length > 1 && item.caseRef ? item[counterpartName] : undefined}
            takesFocus={!opened && item.id === idToFocus}
            onFocused={onFocused}
            onOpen={open}
          />
        )}
        ListHeaderComponent={isDesk ? null : head}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t(`statements.none.${filter}.title`)}
            message={t(`statements.none.${filter}.message`)}
          />
        }
      />
      {opened && <LineSheet line={opened} month={month} onClose={() => setOpened(null)} />}
    </>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({ top: { padding: gutter, paddingBottom: space.md } }));
