import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { PlannedSlot } from '@taxi/domain/jobs/plan';
import { useJobFormat } from '@/i18n/use-format';
import { ClashBanner } from '@/parts/job/clashes';
import { Button, Column, IconButton, Row, Text } from '@/ui';
import type { Pencilling } from './use-pencilling';

/** All that a block has no room to say. */
export function ChosenBooking({
  slot: { job, start, end, clash },
  pencilling,
}: {
  slot: PlannedSlot;
  pencilling: Pencilling;
}) {
  const { t } = useTranslation(['plan', 'common', 'job']);
  const { time, zoneNote } = useJobFormat(job);
  const facts = [
    `${time(start)}–${time(end)}`,
    zoneNote,
    t('common:passengers', { count: job.passengers }),
    ...job.needs.map((need) => t(`job:need.${need}`)),
    job.driverName && t('assignedTo', { name: job.driverName }),
  ];
  return (
    <Column gap="sm">
      {clash && <ClashBanner clash={clash} />}
      <Row wrap>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
          <Text variant="bodyStrong">{facts.filter(Boolean).join(' · ')}</Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {job.pickupAddress} → {job.destAddress}
          </Text>
        </Column>
        <Row wrap>
          <Button label={t('open')} href={`/jobs/${job.id}`} />
          {job.pencilledDriverId && <Button label={t('rubOut')} onPress={() => pencilling.move(job.id)} />}
          <IconButton icon={X} label={t('putDown')} onPress={() => pencilling.choose(undefined)} />
        </Row>
      </Row>
    </Column>
  );
}
