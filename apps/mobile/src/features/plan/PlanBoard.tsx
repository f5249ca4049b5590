import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@taxi/domain/jobs/model';
import type { Member } from '@taxi/domain/orgs/model';
import type { Formats } from '@/i18n/formats';
import { useClashText } from '@/parts/job/clashes';
import { searchKey } from '@/parts/search-key';
import { ChipGroup, Column, ConfirmSheet, Input, makeStyles, Row, Text, useLayout } from '@/ui';
import { ChosenBooking } from './ChosenBooking';
import { DriverRows } from './DriverRows';
import { type DriverDay, useDayPlan } from './use-day-plan';
import { type Pencilling, usePencilling } from './use-pencilling';
import { WaitingList } from './WaitingList';

const FILTERS = {
  all: () => true,
  busy: ({ slots }: DriverDay) => slots.length > 0,
  clashing: ({ slots }: DriverDay) => slots.some(({ clash }) => clash),
};
type Filter = keyof typeof FILTERS;

/** Fewer drivers than this are taken in at a glance. */
const FILTERED_FROM = 8;

type Props = { jobs: Job[]; members: Member[]; day: string; format: Formats };

export function PlanBoard({ jobs, members, day, format }: Props) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const plan = useDayPlan(jobs, members, day, format.timeZone);
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');
  const sought = searchKey(query);
  const rows = plan.rows.filter(
    (row) => FILTERS[filter](row) && (!sought || searchKey(row.driver.displayName).includes(sought)),
  );
  const pencilling = usePencilling(plan, rows);
  const total = plan.rows.filter(FILTERS.clashing).length;

  return (
    <>
      <View style={styles.panes}>
        <WaitingList slots={plan.waiting} pencilling={pencilling} />
        <Column grow>
          {plan.rows.length >= FILTERED_FROM && (
            <Row wrap style={styles.filters}>
              <Column style={styles.search}>
                <Input
                  hideLabel
                  kind="search"
                  icon={Search}
                  label={t('findDriver')}
                  placeholder={t('findDriver')}
                  value={query}
                  onChangeText={setQuery}
                  onFocus={pencilling.dropCursor}
                />
              </Column>
              {(isDesk || !pencilling.inHand || filter !== 'all') && (
                <ChipGroup
                  label={t('show')}
                  options={(Object.keys(FILTERS) as Filter[]).map((value) => ({
                    value,
                    label: t(`filter.${value}`, { total }),
                  }))}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </Row>
          )}
          <DriverRows rows={rows} hours={plan.hours} format={format} pencilling={pencilling} />
        </Column>
      </View>
      <View aria-live="polite" style={styles.footer}>
        {pencilling.chosen ? (
          <ChosenBooking slot={pencilling.chosen} pencilling={pencilling} />
        ) : (
          <Text variant="small" color="textMuted">
            {t(isDesk ? 'howAtDesk' : 'howByTouch')}
          </Text>
        )}
      </View>
      {pencilling.question && <ClashQuestion {...pencilling.question} />}
    </>
  );
}

function ClashQuestion({ driver, clash, onConfirm, onClose }: NonNullable<Pencilling['question']>) {
  const { t } = useTranslation('plan');
  return (
    <ConfirmSheet
      title={t('clash.question', { name: driver.displayName })}
      message={useClashText(clash)}
      confirmLabel={t('clash.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  panes: { flex: 1, flexDirection: size === 'desk' ? 'row' : 'column' },
  filters: { paddingHorizontal: gutter, paddingVertical: space.sm },
  search: { flexGrow: 1, flexBasis: 200 },
  footer: {
    minHeight: size === 'desk' ? 60 : undefined,
    justifyContent: 'center',
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
