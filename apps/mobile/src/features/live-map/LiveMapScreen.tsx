import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverOnDuty } from '@taxi/domain/api/location';
import { searchKey } from '@/features/job/search-key';
import { AppMap } from '@/features/map/AppMap';
import { usePositions } from '@/sync';
import { Column, EmptyState, Input, makeStyles, QueryView, Row, Screen, Text, useLayout } from '@/ui';
import { DRIVER_STATES, stateOf } from './driver-state';
import { DriverList } from './DriverList';
import { StateDot } from './StateDot';
import { useDriverMarkers } from './use-driver-markers';

const SEARCHABLE_FROM = 12;

export function LiveMapScreen() {
  const { t } = useTranslation('map');
  const drivers = usePositions();
  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={drivers.data && t('onDuty', { count: drivers.data.length })}
    >
      <QueryView query={drivers}>
        {(onDuty) =>
          onDuty.length > 0 ? (
            <Fleet drivers={onDuty} />
          ) : (
            <EmptyState icon={CarTaxiFront} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Fleet({ drivers }: { drivers: DriverOnDuty[] }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { isPhone } = useLayout();
  const [query, setQuery] = useState('');
  const [selectedId, select] = useState<string>();
  // A tap in the list flies to the driver; a tap on the map leaves the view where it is.
  const [soughtId, seek] = useState<string>();

  const wanted = searchKey(query);
  const shown = wanted
    ? drivers.filter(({ displayName }) => searchKey(displayName).includes(wanted))
    : drivers;
  const markers = useDriverMarkers(shown);
  const sought = markers.find(({ id }) => id === soughtId);

  return (
    <Column grow style={!isPhone && styles.sideBySide}>
      <Column grow>
        <AppMap
          accessibilityLabel={t('fleetMap')}
          markers={markers}
          frame={{ key: `${sought?.id} ${markers.length > 0}`, points: sought ? [sought] : markers }}
          selectedId={selectedId}
          onSelect={select}
        />
      </Column>
      <Column style={isPhone ? styles.below : styles.beside}>
        <Column gap="sm" style={styles.legend}>
          <Legend drivers={drivers} />
          {drivers.length >= SEARCHABLE_FROM && (
            <Input
              hideLabel
              kind="search"
              icon={Search}
              label={t('find')}
              placeholder={t('find')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Column>
        <DriverList
          drivers={shown}
          selectedId={selectedId}
          onSelect={(memberId) => {
            select(memberId);
            seek(memberId);
          }}
        />
      </Column>
    </Column>
  );
}

function Legend({ drivers }: { drivers: DriverOnDuty[] }) {
  const { t } = useTranslation('map');
  const states = drivers.map(stateOf);
  return (
    <Row wrap style={{ columnGap: 12, rowGap: 2 }}>
      {DRIVER_STATES.map((state) => (
        <Row key={state} gap="xs">
          <StateDot state={state} />
          <Text variant="small">{`${t(`state.${state}`)} ${states.filter((other) => other === state).length}`}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  sideBySide: { flexDirection: 'row-reverse' },
  beside: { width: 320, borderRightWidth: 1, borderColor: colors.rule },
  below: { flex: 1, borderTopWidth: 1, borderColor: colors.rule },
  legend: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
