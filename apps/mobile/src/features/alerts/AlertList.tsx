import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { Alert } from '@taxi/domain/jobs/alerts';
import {
  Button,
  Column,
  EmptyState,
  makeStyles,
  QueryView,
  Row,
  RowsSkeleton,
  Text,
  Touchable,
  useLayout,
} from '@/ui';
import { DealWithButton } from './DealWithButton';
import { useDealWith, useOpenAlerts } from './open-alerts';
import { type JobsAlerts, useAlertWords } from './use-alert-words';

function byJob(alerts: Alert[]): JobsAlerts[] {
  const groups = new Map<string, JobsAlerts>();
  for (const alert of alerts) {
    const group = groups.get(alert.jobId);
    if (group) group.push(alert);
    else groups.set(alert.jobId, [alert]);
  }
  return [...groups.values()];
}

/** A row for each job that has alerts waiting. */
export function AlertList() {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const { job: selectedId } = useLocalSearchParams<{ job?: string }>();
  const { mutate, isPending } = useDealWith();
  return (
    <QueryView query={useOpenAlerts()} loading={<RowsSkeleton style={styles.inset} />}>
      {(alerts) =>
        alerts.length === 0 ? (
          <EmptyState icon={Bell} title={t('alerts.none')} message={t('alerts.explanation')} />
        ) : (
          <FlashList
            testID="alert-list"
            data={byJob(alerts)}
            keyExtractor={([{ jobId }]) => jobId}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Row justify="flex-end" style={[styles.row, styles.head]}>
                <Button
                  variant="ghost"
                  label={t('alerts.dealWithAll')}
                  loading={isPending}
                  onPress={() => mutate(alerts)}
                />
              </Row>
            }
            renderItem={({ item }) => <AlertRow alerts={item} isSelected={item[0].jobId === selectedId} />}
          />
        )
      }
    </QueryView>
  );
}

function AlertRow({ alerts, isSelected }: { alerts: JobsAlerts; isSelected: boolean }) {
  const styles = useStyles();
  const { isDesk, isPhone } = useLayout();
  const isBesideJob = useLocalSearchParams<{ job?: string }>().job !== undefined;
  const { title, body, more } = useAlertWords(alerts);
  const [{ jobId }] = alerts;
  return (
    <Row style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        onPress={() => (isDesk ? router.setParams({ job: jobId }) : router.push(`/jobs/${jobId}`))}
        style={styles.words}
        activeStyle={{}}
      >
        <Column>
          <Text variant="bodyStrong">{title}</Text>
          <Text numberOfLines={2}>{body}</Text>
          <Text variant="small" color="textMuted">
            {more}
          </Text>
        </Column>
      </Touchable>
      <DealWithButton key={jobId} alerts={alerts} iconOnly={isPhone || isBesideJob} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  inset: { paddingHorizontal: gutter },
  head: { paddingVertical: space.xs },
  row: { paddingRight: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  selected: { backgroundColor: colors.selected },
  words: { flex: 1, paddingLeft: gutter, paddingVertical: space.md },
}));
