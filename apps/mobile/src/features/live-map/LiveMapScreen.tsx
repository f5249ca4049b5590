import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverOnDuty } from '@taxi/domain/api/location';
import type { Job } from '@taxi/domain/jobs/model';
import { useDesk } from '@/features/desk';
import { searchKey } from '@/parts/search-key';
import { AppMap } from '@/parts/AppMap';
import { DutySheet } from '@/features/team';
import { usePositions } from '@/sync';
import {
  Button,
  Column,
  EmptyState,
  GhostBox,
  Input,
  makeStyles,
  QueryView,
  RowsSkeleton,
  Screen,
  TabStrip,
  useLayout,
} from '@/ui';
import { stateOf, type DriverState } from './driver-state';
import { DriverList } from './DriverList';
import { PickupList } from './PickupList';
import { StateFilter } from './StateFilter';
import { useDriverMarkers } from './use-driver-markers';
import { usePickupMarkers, usePickups } from './use-pickups';

const SEARCHABLE_FROM = 12;

export function LiveMapScreen() {
  const { t } = useTranslation(['map', 'dispatch']);
  const drivers = usePositions();
  const pickups = usePickups();
  const [isSettingDuty, setSettingDuty] = useState(false);
  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={drivers.data && t('onDuty', { count: drivers.data.length })}
      actions={<Button label={t('dispatch:duty.open')} onPress={() => setSettingDuty(true)} />}
    >
      <QueryView query={drivers} loading={<FleetSkeleton />}>
        {(onDuty) =>
          onDuty.length > 0 || pickups.length > 0 ? (
            <Fleet drivers={onDuty} pickups={pickups} />
          ) : (
            <EmptyState icon={CarTaxiFront} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
      {isSettingDuty && <DutySheet onClose={() => setSettingDuty(false)} />}
    </Screen>
  );
}

function FleetSkeleton() {
  const styles = useStyles();
  const { isDesk } = useLayout();
  return (
    <Column grow style={isDesk && styles.sideBySide}>
      <GhostBox style={{ flex: 1 }} />
      <Column style={isDesk ? styles.beside : styles.below}>
        <RowsSkeleton rows={5} style={styles.inset} />
      </Column>
    </Column>
  );
}

function Fleet({ drivers, pickups }: { drivers: DriverOnDuty[]; pickups: Job[] }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const [query, setQuery] = useState('');
  const [onlyState, setOnlyState] = useState<DriverState>();
  const [selectedId, select] = useState<string>();
  // A tap in the list flies to the driver; a tap on the map leaves the view where it is.
  const [soughtId, seek] = useState<string>();
  const [chosenTab, showTab] = useState<'pickups' | 'drivers'>();
  const isAnyInNeed = useDesk(({ rows, byJob }) => rows && pickups.some(({ id }) => byJob.has(id)));
  const tab = chosenTab ?? (isAnyInNeed ? 'pickups' : 'drivers');
  // Settled once the jobs are known, so that the list never changes by itself afterwards.
  if (!chosenTab && isAnyInNeed !== undefined) showTab(tab);

  function find(id: string) {
    select(id);
    seek(id);
  }

  const wanted = searchKey(query);
  const shown = drivers.filter(
    (driver) =>
      (!onlyState || stateOf(driver) === onlyState) &&
      (!wanted || searchKey(driver.displayName).includes(wanted)),
  );
  const driverMarkers = useDriverMarkers(shown);
  const pickupMarkers = usePickupMarkers(pickups);
  const isAfterDrivers = tab === 'drivers' && (onlyState !== undefined || wanted !== '');
  const markers = isAfterDrivers ? driverMarkers : [...pickupMarkers, ...driverMarkers];
  const sought = markers.find(({ id }) => id === soughtId);
  const frame = {
    key: JSON.stringify([sought?.id, markers.length > 0, chosenTab !== undefined, onlyState, wanted]),
    points: sought ? [sought] : markers,
  };

  return (
    <Column grow style={isDesk && styles.sideBySide}>
      <Column grow>
        <AppMap
          accessibilityLabel={t('fleetMap')}
          markers={markers}
          frame={frame}
          selectedId={selectedId}
          onSelect={(id) => {
            select(id);
            showTab(pickups.some((job) => job.id === id) ? 'pickups' : 'drivers');
          }}
        />
      </Column>
      <Column style={isDesk ? styles.beside : styles.below}>
        <TabStrip
          value={tab}
          onChange={showTab}
          tabs={[
            {
              value: 'pickups',
              label: t('pickups'),
              count: pickups.length,
              countTone: isAnyInNeed ? 'danger' : 'neutral',
            },
            { value: 'drivers', label: t('drivers'), count: drivers.length },
          ]}
        />
        {tab === 'pickups' ? (
          <PickupList pickups={pickups} selectedId={selectedId} onSelect={find} />
        ) : (
          <>
            <Column gap="sm" style={styles.filters}>
              <StateFilter
                drivers={drivers}
                value={onlyState}
                onChange={(state) => {
                  setOnlyState(state);
                  seek(undefined);
                }}
              />
              {drivers.length >= SEARCHABLE_FROM && (
                <Column style={styles.inset}>
                  <Input
                    hideLabel
                    kind="search"
                    icon={Search}
                    label={t('find')}
                    placeholder={t('find')}
                    value={query}
                    onChangeText={setQuery}
                  />
                </Column>
              )}
            </Column>
            <DriverList drivers={shown} selectedId={selectedId} onSelect={find} />
          </>
        )}
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  sideBySide: { flexDirection: 'row-reverse' },
  beside: { width: 380, borderRightWidth: 1, borderColor: colors.rule },
  below: { flex: 1, borderTopWidth: 1, borderColor: colors.rule },
  filters: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  inset: { paddingHorizontal: gutter },
}));
