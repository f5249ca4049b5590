import { Redirect, router, useLocalSearchParams } from 'expo-router';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AnswersKeys } from '@/parts/job/CommandButton';
import { NotificationWarning, SilenceNotice } from '@/features/alerts';
import { JobPane, JobRows } from '@/features/job';
import {
  Button,
  Column,
  EmptyState,
  makeStyles,
  QueryView,
  Row,
  RowsSkeleton,
  Screen,
  useLayout,
  useShortcut,
} from '@/ui';
import { AwayNotice, HandOverButton } from '../HandOver';
import { LayoutSwitch, useCardsHref } from '../LayoutSwitch';
import { FilterBar } from './FilterBar';
import { type ColumnName, COLUMNS, FILTER_NAMES, type TableView } from './table-view';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useTableJobs } from './use-table-jobs';
import { useViewer } from './use-viewer';

const PANE_WIDTH = 400;
/** The window's width, less an open job's, from which a column has room. */
const SHOWN_FROM: Partial<Record<ColumnName, number>> = {
  pickup: 800,
  driver: 960,
  with: 1020,
  owner: 1080,
  case: 1200,
  destination: 1360,
};

const closeJob = () => router.setParams({ job: undefined });

export function TableScreen() {
  const cardsHref = useCardsHref();
  return useLayout().isDesk ? <DeskTable /> : <Redirect href={cardsHref} />;
}

function DeskTable() {
  const { t } = useTranslation(['desk', 'requests', 'inbox', 'common']);
  const styles = useStyles();
  const viewer = useViewer();
  const { isOperator } = viewer;
  const { job: jobId, ...view } = useTableParams();
  const jobs = useTableJobs(view, viewer);
  const room = useWindowDimensions().width - (jobId ? PANE_WIDTH : 0);
  const columns = useMemo(
    () => COLUMNS.filter((name) => room >= (SHOWN_FROM[name] ?? 0) && (name !== 'owner' || isOperator)),
    [room, isOperator],
  );
  useShortcut('Escape', t('table.closeJob'), closeJob, { enabled: jobId !== undefined });
  const older = jobs.hasMore ? (
    <Button variant="ghost" label={t('table.older')} onPress={jobs.loadMore} />
  ) : null;

  return (
    <Screen
      layout="fill"
      title={t(isOperator ? 'requests:title' : 'inbox:title')}
      subtitle={jobs.data && !jobs.hasMore ? t('table.count', { count: jobs.data.length }) : undefined}
      actions={
        <>
          {isOperator ? <HandOverButton /> : <SilenceNotice />}
          <LayoutSwitch to="cards" />
          <Button
            variant={isOperator ? 'primary' : 'secondary'}
            icon={isOperator ? Plus : PhoneIncoming}
            label={t(isOperator ? 'requests:new' : 'inbox:phoneIn')}
            keyHint="N"
            href="/requests/new"
          />
        </>
      }
    >
      <NotificationWarning bleeds />
      <AwayNotice />
      <FilterBar jobs={jobs.unfiltered} view={view} viewer={viewer} />
      <Row grow align="stretch" style={styles.workspace}>
        <Column grow>
          <QueryView query={jobs} loading={<RowsSkeleton rows={8} style={styles.inset} />}>
            {(rows) =>
              rows.length === 0 ? (
                <EmptyState
                  icon={Table}
                  title={t('table.empty')}
                  message={t('table.emptyAdvice')}
                  action={older}
                />
              ) : (
                <Column grow role="table" aria-label={t('layout.table')}>
                  <TableHead columns={columns} sort={view.sort} />
                  <JobRows
                    // Another view starts at its top.
                    key={JSON.stringify(view)}
                    isTable
                    setsLaterApart
                    jobs={rows}
                    selectedId={jobId}
                    footer={older}
                    loadMore={jobs.loadMore}
                    renderRow={({ job, isSelected, onOpen }) => (
                      <TableRow {...{ job, isSelected, onOpen, columns, viewer }} />
                    )}
                  />
                </Column>
              )
            }
          </QueryView>
        </Column>
        {jobId && (
          <Column style={styles.pane}>
            <Button
              variant="ghost"
              icon={X}
              label={t('table.closeJob')}
              keyHint="Esc"
              style={styles.close}
              onPress={closeJob}
            />
            <AnswersKeys value={jobs.data?.some(({ id }) => id === jobId) ?? false}>
              <JobPane jobId={jobId} mapBeside={false} />
            </AnswersKeys>
          </Column>
        )}
      </Row>
    </Screen>
  );
}

/** A parameter that a link gives twice counts once. */
function useTableParams(): TableView & { job?: string } {
  const params = useLocalSearchParams();
  return Object.fromEntries(
    [...FILTER_NAMES, 'sort', 'job'].map((name) => [name, [params[name]].flat()[0] || undefined]),
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  workspace: { gap: 0 },
  inset: { paddingHorizontal: gutter },
  pane: { width: PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.rule },
  close: { alignSelf: 'flex-end' },
}));
