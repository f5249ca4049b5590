import { StatementScope, statementsApi } from '@taxi/domain/api/billing';
import type { StatementSummary } from '@taxi/domain/billing/statement';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Button, Column, EmptyState, QueryView, Row, Screen, useLayout } from '@/ui';
import { AccountsTabs } from '../AccountsTabs';
import { MonthSwitch } from '../MonthSwitch';
import {
  useMay,
  useOrganisationDay,
  useRefreshAsJobsEnd,
  useStatement,
  useStatementSummary,
} from '../queries';
import { AccountPaneSkeleton, AccountPicker } from './AccountPicker';
import { CloseMonth } from './CloseMonth';
import { DownloadSheet } from './DownloadSheet';
import { StatementLines } from './StatementLines';
import { StatementSkeleton } from './StatementSkeleton';

/** The month and the company live in the URL, so that a statement can be linked to. */
const show = (scope: StatementScope) => router.setParams({ month: scope.month, with: scope.with });

export function StatementsScreen() {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const { isDesk, isWide } = useLayout();
  const thisMonth = useOrganisationDay().today.slice(0, 7);
  const scope = StatementScope.safeParse({ month: thisMonth, ...useLocalSearchParams() }).data ?? {
    month: thisMonth,
  };
  const statementQuery = useStatement(scope);
  const isNarrowed = scope.with !== undefined;
  const narrowedSummary = useStatementSummary(scope.month, isNarrowed);
  // The whole statement is its own summary, and either stands in while the other loads.
  const wholeStatement = useStatement({ month: scope.month }, !isNarrowed);
  const [current, standIn] = isNarrowed
    ? [narrowedSummary, wholeStatement]
    : [wholeStatement, narrowedSummary];
  const summaryQuery = { ...current, data: current.data ?? standIn.data };
  const mayClose = useMay(statementsApi.close);
  const mayReview = useMay(statementsApi.approveAll);
  const [isDownloading, setDownloading] = useState(false);
  useRefreshAsJobsEnd(summaryQuery.data?.totals.jobs);

  const whole = summaryQuery.data;
  const hasLines = whole !== undefined && whole.accounts.length > 0;
  const closeButton = mayClose && hasLines && !whole.closed && scope.month <= thisMonth && (
    <CloseMonth summary={whole} isOver={scope.month < thisMonth} />
  );
  const actions = hasLines && (
    <>
      {isWide && closeButton}
      <Button
        variant={mayReview ? 'secondary' : 'primary'}
        icon={Download}
        label={t('statements.download')}
        onPress={() => setDownloading(true)}
      />
    </>
  );

  function content(summary: StatementSummary) {
    if (!hasLines) {
      const title = t('statements.emptyTitle', { month: format.month(scope.month) });
      return <EmptyState icon={ReceiptText} title={title} message={t('statements.emptyMessage')} />;
    }
    const picker = (summary.accounts.length > 1 || isDesk) && (
      <AccountPicker
        summary={summary}
        value={scope.with}
        onChange={(other) => show({ ...scope, with: other })}
      />
    );
    return (
      <Row grow align="stretch" style={{ gap: 0 }}>
        {isDesk && picker}
        <Column grow>
          <QueryView query={statementQuery} loading={<StatementSkeleton />}>
            {(statement) => (
              <StatementLines
                key={scope.month + String(scope.with)}
                scope={scope}
                statement={statement}
                header={!isDesk && picker}
                action={!isWide && closeButton}
              />
            )}
          </QueryView>
        </Column>
      </Row>
    );
  }

  return (
    <Screen
      layout="fill"
      title={t('statements.title')}
      actions={actions}
      toolbar={
        <>
          <AccountsTabs />
          <MonthSwitch month={scope.month} closed={statementQuery.data?.closed} />
        </>
      }
    >
      <QueryView
        query={summaryQuery}
        loading={
          <Row grow align="stretch" style={{ gap: 0 }}>
            {isDesk && <AccountPaneSkeleton />}
            <StatementSkeleton />
          </Row>
        }
      >
        {content}
      </QueryView>
      {isDownloading && <DownloadSheet scope={scope} onClose={() => setDownloading(false)} />}
    </Screen>
  );
}
