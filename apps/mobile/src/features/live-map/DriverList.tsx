import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Phone from 'lucide-react-native/icons/phone';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverOnDuty } from '@taxi/domain/api/location';
import type { Job } from '@taxi/domain/jobs/model';
import { isFresh } from '@taxi/domain/location/positions';
import { useInstant } from '@/parts/use-instant';
import { useFormat } from '@/i18n/use-format';
import { callPhone } from '@/platform/links';
import { useUnreachable } from '@/parts/use-unreachable';
import { useJobs } from '@/sync';
import { Column, IconButton, makeStyles, Row, Text, Touchable } from '@/ui';
import { stateOf } from './driver-state';
import { StateDot } from './StateDot';

const collator = new Intl.Collator('es');

type Props = { drivers: DriverOnDuty[]; selectedId?: string; onSelect: (memberId: string) => void };

/** The map in words, which also holds the drivers whom the map cannot show. */
export function DriverList({ drivers, selectedId, onSelect }: Props) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const list = useRef<FlashListRef<DriverOnDuty | string>>(null);
  const activeJobs = new Map(useJobs({ view: 'active' }).data?.map((job) => [job.id, job]));
  const byName = [...drivers].sort((a, b) => collator.compare(a.displayName, b.displayName));
  const unplaced = byName.filter(({ position }) => !position);
  const rows = [
    ...byName.filter(({ position }) => position),
    ...(unplaced.length > 0 ? [t('withoutPosition', { count: unplaced.length }), ...unplaced] : []),
  ];

  const selectedIndex = rows.findIndex((row) => typeof row !== 'string' && row.memberId === selectedId);
  useEffect(() => {
    if (selectedIndex >= 0) void list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? 'heading' : row.memberId)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <Text color="textMuted" style={styles.nobody}>
          {t('nobodyMatches')}
        </Text>
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Column style={styles.heading}>
            <Text variant="smallStrong" level={2}>
              {item}
            </Text>
            <Text variant="small" color="textMuted">
              {t('whyNoPosition')}
            </Text>
          </Column>
        ) : (
          <DriverRow
            driver={item}
            job={item.jobId ? activeJobs.get(item.jobId) : undefined}
            isSelected={item.memberId === selectedId}
            onSelect={onSelect}
          />
        )
      }
    />
  );
}

type RowProps = {
  driver: DriverOnDuty;
  job: Job | undefined;
  isSelected: boolean;
  onSelect: Props['onSelect'];
};

const DriverRow = memo(function DriverRow({ driver, job, isSelected, onSelect }: RowProps) {
  const { t } = useTranslation(['map', 'job']);
  const styles = useStyles();
  const format = useFormat();
  const now = useInstant();
  const { memberId, displayName: name, phone, jobId, position } = driver;
  const state = stateOf(driver);
  const obstacle = useUnreachable()(memberId);
  return (
    <Row testID={`driver-${memberId}`} gap="xxs" style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-current={isSelected}
        onPress={() => onSelect(memberId)}
        style={styles.summary}
        activeStyle={{}}
      >
        <StateDot state={state} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color={position && !isFresh(position, now) ? 'warning' : 'textMuted'}>
            {[t(`state.${state}`), position && format.ago(position.at, now)].filter(Boolean).join(' · ')}
          </Text>
          {obstacle && (
            <Text variant="small" color="warning">
              {obstacle}
            </Text>
          )}
          {job && (
            <Text variant="small" numberOfLines={1}>
              {job.status === 'passenger_on_board' ? job.destAddress : job.pickupAddress}
            </Text>
          )}
        </Column>
      </Touchable>
      {jobId && <IconButton icon={ArrowRight} label={t('openJob', { name })} href={`/jobs/${jobId}`} />}
      {phone !== '' && (
        <IconButton
          icon={Phone}
          label={t('job:call', { name, phone })}
          onPress={() => void callPhone(phone)}
        />
      )}
    </Row>
  );
});

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  heading: { paddingHorizontal: gutter, paddingVertical: space.sm, backgroundColor: colors.sunken },
  nobody: { padding: gutter },
  row: { paddingRight: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  selected: { backgroundColor: colors.selected },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: gutter,
    paddingVertical: space.sm,
  },
}));
