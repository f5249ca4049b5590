import type { OverviewQuery } from '@taxi/domain/api/billing';
import { NO_FIGURES, type Overview } from '@taxi/domain/billing/overview';
import { PHONE_IN } from '@taxi/domain/billing/statement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/i18n/typed-date';
import { SearchedList } from '@/parts/SearchedList';
import { useMember } from '@/sync';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  TabStrip,
  useTabParam,
} from '@/ui';
import { MonthSwitch, useMonthParam } from '../MonthSwitch';
import { useOrganisationDay, useOverview, useRefreshAsJobsEnd } from '../queries';
import { Breakdown, type Group } from './Breakdown';
import { DayChart, GhostChart } from './DayChart';
import { useMeasures, type Measure } from './use-measures';

const PERIOD_DAYS = { week: 7, month: 30, quarter: 90, year: 365 };
const PERIODS = [...(Object.keys(PERIOD_DAYS) as (keyof typeof PERIOD_DAYS)[]), 'statement' as const];

type Focus = { name: string } & Pick<OverviewQuery, 'with' | 'driverId'>;

export function OverviewScreen() {
  const { t } = useTranslation('billing');
  const isProvider = sideOf(useMember()) === 'provider';
  const { today } = useOrganisationDay();
  const [period, showPeriod] = useTabParam('period', PERIODS, 'month');
  const [by, setBy] = useState<OverviewQuery['by']>('organisation');
  const [focus, setFocus] = useState<Focus | null>(null);
  const month = useMonthParam();
  const span =
    period === 'statement' ? { month } : { from: addDays(today, 1 - PERIOD_DAYS[period]), to: today };
  const query = useOverview({ ...span, by, with: focus?.with, driverId: focus?.driverId });
  const measures = useMeasures(query.data?.totals ?? NO_FIGURES);
  useRefreshAsJobsEnd(query.data?.totals.jobs);

  function chooser({ id, name }: Group) {
    if (by === 'organisation') return () => setFocus({ name, with: id ?? PHONE_IN });
    return id === null ? undefined : () => setFocus({ name, driverId: id });
  }

  const inChartRows = (chart: (measure: Measure) => ReactNode) =>
    [measures.slice(0, 2), measures.slice(2)].map((row, index) => (
      <Row key={index} wrap gap="xl" align="flex-start">
        {row.map(chart)}
      </Row>
    ));
  const skeleton = (
    <Skeleton gap="xxl">
      {inChartRows(({ key, title }) => (
        <GhostChart key={key} title={title} />
      ))}
    </Skeleton>
  );

  function content(overview: Overview) {
    if (overview.groups.length === 0) {
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('overview.emptyTitle')}
          message={t('overview.emptyMessage')}
        />
      );
    }
    const nameless = t(by === 'driver' ? 'overview.noDriver' : 'phoneIn');
    const groups = overview.groups.map((group) => (group.id === null ? { ...group, name: nameless } : group));
    const groupings = [
      { value: 'organisation', label: t('overview.byCompany') },
      { value: 'driver', label: t('overview.byDriver') },
    ] as const;
    return (
      // The last period's figures stay, faint, until the new ones arrive.
      <Column
        gap="xxl"
        aria-busy={query.isPlaceholderData}
        style={query.isPlaceholderData && { opacity: 0.4 }}
      >
        {inChartRows(({ key, ...measure }) => (
          <DayChart
            key={key}
            {...measure}
            total={overview.totals[key]}
            per={overview.per}
            days={overview.periods.map(({ from, to, [key]: value }) => ({ from, to, value }))}
          />
        ))}
        <Section
          title={t(isProvider ? 'overview.breakdown' : 'overview.byProvider')}
          description={t('overview.breakdownHint')}
          action={
            isProvider ? (
              <ChipGroup label={t('overview.breakdown')} options={groupings} value={by} onChange={setBy} />
            ) : (
              <Button label={t('scorecards.title')} onPress={() => router.push('/scorecards')} />
            )
          }
        >
          <SearchedList
            key={`${by} ${focus?.name ?? ''}`}
            items={groups}
            searchLabel={t('findByName')}
            searchText={({ name }) => name}
          >
            {(shown) => (
              <Breakdown
                groups={shown}
                highestEur={groups[0]?.revenueEur ?? 0}
                measures={measures}
                chooser={chooser}
              />
            )}
          </SearchedList>
        </Section>
      </Column>
    );
  }

  const periods = PERIODS.map((value) => ({
    value,
    label: t(`overview.period.${value}`),
  }));
  return (
    <Screen
      layout="page"
      title={t('overview.title')}
      subtitle={focus?.name}
      actions={focus && <Button icon={X} label={t('overview.showAll')} onPress={() => setFocus(null)} />}
      toolbar={
        <>
          <TabStrip tabs={periods} value={period} onChange={showPeriod} />
          {period === 'statement' && <MonthSwitch month={month} />}
        </>
      }
    >
      <QueryView query={query} loading={skeleton}>
        {content}
      </QueryView>
    </Screen>
  );
}
