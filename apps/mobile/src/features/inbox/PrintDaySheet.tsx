import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wallClock } from '@taxi/domain/common/time';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { useRouteSheet } from '@/parts/job/use-route-sheet';
import { SubmitButton } from '@/parts/SubmitButton';
import { now, useMe } from '@/sync';
import { DateTimeInput, Sheet } from '@/ui';

export function PrintDaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('inbox');
  const timeZone = useMe().organisation?.timeZone ?? DEFAULT_TIME_ZONE;
  const [day, setDay] = useState<string | null>(() => wallClock(now(), timeZone).date);
  const { printDay, busy } = useRouteSheet();
  return (
    <Sheet
      title={t('printDay.title')}
      subtitle={t('printDay.explanation')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('printDay.confirm')}
          disabled={!day}
          loading={busy}
          onPress={() => day && printDay(day)}
        />
      }
    >
      <DateTimeInput mode="date" label={t('printDay.day')} value={day} onChange={setDay} />
    </Sheet>
  );
}
