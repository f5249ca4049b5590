import { type Scorecards, scorecardsApi } from '@taxi/domain/api/scorecards';
import { MAX_OVERVIEW_DAYS } from '@taxi/domain/billing/overview';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/i18n/typed-date';
import { apiFile } from '@/sync';
import {
  Banner,
  Button,
  Column,
  DateTimeInput,
  EmptyState,
  GhostFacts,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  TabStrip,
  Text,
  useLayout,
  useTabParam,
} from '@/ui';
import { FactGrid } from '../FactGrid';
import { MonthSwitch, useMonthParam } from '../MonthSwitch';
import { useOrganisationDay, useScorecards } from '../queries';
import { useDownload } from '../use-download';
import { ScoreTable } from './ScoreTable';
import { useScores } from './use-scores';

const PERIODS = ['dates', 'statement'] as const;
const USUAL_DAYS = 30;

export function ScorecardsScreen() {
  const { t } = useTranslation('billing', { keyPrefix: 'scorecards' });
  const columns = useLayout().isDesk ? 4 : 2;
  const { today } = useOrganisationDay();
  const providerOrgId = useLocalSearchParams<{ with?: string }>().with || undefined;
  const [period, showPeriod] = useTabParam('period', PERIODS, 'dates');
  const month = useMonthParam();
  const [from, setFrom] = useState<string | null>(addDays(today, 1 - USUAL_DAYS));
  const [to, setTo] = useState<string | null>(today);
  const dates = from && to && from <= to && to < addDays(from, MAX_OVERVIEW_DAYS) ? { from, to } : null;
  const span = period === 'statement' ? { month } : dates;
  const asked = { ...span, with: providerOrgId };
  const query = useScorecards(asked, span !== null);
  const download = useDownload(() => apiFile(scorecardsApi.get, { query: { ...asked, format: 'xlsx' } }));
  const { compared, more } = useScores();

  function content({ totals, providers }: Scorecards) {
    const [first] = providers;
    if (!first) return <EmptyState icon={ChartColumn} title={t('emptyTitle')} message={t('emptyMessage')} />;
    return (
      <Column gap="xxl">
        <Section
          title={providerOrgId ? first.name : t('all')}
          action={
            <Button
              icon={Download}
              label={t('download')}
              loading={download.isPending}
              onPress={() => download.mutate()}
            />
          }
        >
          <FactGrid
            variant="title"
            columns={columns}
            facts={[...compared, ...more].map(({ title, textOf, detailOf }) => [
              title,
              textOf(totals),
              detailOf?.(totals),
            ])}
          />
        </Section>
        {!providerOrgId && <ScoreTable cards={providers} columns={compared} />}
        <Text variant="small" color="textMuted">
          {t('howCounted')}
        </Text>
      </Column>
    );
  }

  return (
    <Screen
      back="/providers"
      layout="page"
      title={t('title')}
      actions={
        providerOrgId && (
          <Button icon={X} label={t('showAll')} onPress={() => router.setParams({ with: undefined })} />
        )
      }
      toolbar={
        <>
          <TabStrip
            tabs={PERIODS.map((value) => ({ value, label: t(value) }))}
            value={period}
            onChange={showPeriod}
          />
          {period === 'statement' && <MonthSwitch month={month} />}
        </>
      }
    >
      {period === 'dates' && (
        <Row gap="md" align="flex-start" style={{ maxWidth: 420 }}>
          <DateTimeInput grow mode="date" label={t('from')} value={from} onChange={setFrom} />
          <DateTimeInput grow mode="date" label={t('to')} value={to} onChange={setTo} />
        </Row>
      )}
      {span ? (
        <QueryView
          query={query}
          loading={
            <Skeleton>
              <GhostFacts count={12} columns={columns} />
            </Skeleton>
          }
        >
          {content}
        </QueryView>
      ) : (
        <Banner tone="warning" message={t('badDates')} />
      )}
    </Screen>
  );
}
