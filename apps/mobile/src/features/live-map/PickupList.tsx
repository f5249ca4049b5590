import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { BriefRow } from '@/features/desk';
import type { JobRowProps } from '@/features/job';
import { CommandButton } from '@/parts/job/CommandButton';
import { isOffered } from '@/parts/job/commands';
import { useInstant } from '@/parts/use-instant';
import { useMember } from '@/sync';
import { IconButton, makeStyles, Row, Text } from '@/ui';

const TOWARDS_A_DRIVER = ['accept', 'assign', 'reassign'] as const;

type Props = { pickups: Job[]; selectedId?: string; onSelect: (jobId: string) => void };

export function PickupList({ pickups, selectedId, onSelect }: Props) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const list = useRef<FlashListRef<Job>>(null);
  function showSelected() {
    const index = pickups.findIndex(({ id }) => id === selectedId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  // Not when it only moves down the list, as it does once it has a driver.
  const onSelected = useEffectEvent(showSelected);
  useEffect(() => onSelected(), [selectedId]);

  return (
    <FlashList
      ref={list}
      testID="job-list"
      data={pickups}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={showSelected}
      ListEmptyComponent={
        <Text color="textMuted" style={styles.nobody}>
          {t('nobodyWaits')}
        </Text>
      }
      renderItem={({ item }) => (
        <PickupRow job={item} isSelected={item.id === selectedId} onOpen={onSelect} />
      )}
    />
  );
}

const PickupRow = memo(function PickupRow(props: Omit<JobRowProps, 'isLeading'>) {
  const { t } = useTranslation('map');
  const { job } = props;
  const member = useMember();
  const now = useInstant();
  const command = TOWARDS_A_DRIVER.find((name) => isOffered(name, member, job, now));
  return (
    <BriefRow
      {...props}
      action={
        <Row gap="xxs">
          <IconButton icon={ArrowRight} label={t('openPickup')} href={`/jobs/${job.id}`} />
          {command && (
            <CommandButton
              key={job.id}
              command={command}
              job={job}
              variant={props.isSelected ? 'primary' : 'secondary'}
            />
          )}
        </Row>
      }
    />
  );
});

const useStyles = makeStyles(({ gutter }) => ({ nobody: { padding: gutter } }));
