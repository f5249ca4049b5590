import Constants from 'expo-constants';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, Polyline, type Region } from 'react-native-maps';
import type { Point } from '@taxi/domain/common/geo';

import { Column, useTheme } from '@/ui';
import { AREA_COLORS } from './area';
import { boundsOf, STREET_SPAN } from './bounds';
import { MapButtons } from './MapButtons';
import { MarkerList } from './MarkerList';
import { PinPicker } from './picker/PinPicker';
import type { MapMarker, MapProps } from './types';

/** Google's map crashes the app when the build has no key. Apple's needs none. */
const HAS_MAP = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
const FRAME_MARGIN = 1.5;

const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function regionAround(points: readonly Point[]): Region {
  const { south, west, north, east } = boundsOf(points, STREET_SPAN);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min(180, (north - south) * FRAME_MARGIN),
    longitudeDelta: Math.min(360, (east - west) * FRAME_MARGIN),
  };
}

export function MapView({ markers, lines = [], frame, onSelect, onPlace, embedded, ...props }: MapProps) {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const map = useRef<NativeMap>(null);
  // Neither platform reports failed tiles, so being offline stands for that, and the user can overrule it.
  const [chosenList, setChosenList] = useState<boolean>();
  const showsList = chosenList ?? (!props.isOnline && !onPlace);

  const showAll = () => map.current?.animateToRegion(regionAround(frame.points));
  const onNewFrame = useEffectEvent(showAll);
  useEffect(() => onNewFrame(), [frame.key]);

  if (!HAS_MAP && onPlace) return <PinPicker {...props} markers={markers} frame={frame} onPlace={onPlace} />;
  if (!HAS_MAP) return <MarkerList markers={markers} onSelect={onSelect} note={t('unavailable')} />;
  if (showsList) {
    return (
      <Column grow>
        <MarkerList markers={markers} onSelect={onSelect} />
        <MapButtons buttons={[{ icon: MapIcon, label: t('showMap'), onPress: () => setChosenList(false) }]} />
      </Column>
    );
  }
  return (
    <Column grow>
      <NativeMap
        ref={map}
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(frame.points)}
        userInterfaceStyle={scheme}
        scrollEnabled={!embedded}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {props.areas?.map((area) => (
          <Circle
            key={area.id}
            center={toCoordinate(area)}
            radius={area.radiusKm * 1000}
            fillColor={AREA_COLORS.fill}
            strokeColor={AREA_COLORS.edge}
          />
        ))}
        {lines.map(({ kind, color, points }) => (
          <Polyline
            key={kind}
            coordinates={points.map(toCoordinate)}
            strokeColor={color}
            strokeWidth={kind === 'straight' ? 2 : 4}
            lineDashPattern={kind === 'straight' ? [6, 6] : undefined}
          />
        ))}
        {markers.map((marker) => (
          // A marker's picture is taken once, which is what keeps 500 of them smooth; a new colour needs a new one.
          <NativeMarker key={marker.id + marker.color} {...marker} onSelect={onSelect} />
        ))}
      </NativeMap>
      <MapButtons
        buttons={[
          { icon: Scan, label: t('showAll'), onPress: showAll },
          { icon: List, label: t('showList'), onPress: () => setChosenList(true) },
        ]}
      />
    </Column>
  );
}

const NativeMarker = memo(function NativeMarker(marker: MapMarker & Pick<MapProps, 'onSelect'>) {
  const { id, kind, number, color, label, caption, detail, stale, onSelect } = marker;
  const shared = {
    coordinate: toCoordinate(marker),
    title: number ? `${number} · ${label}` : label,
    description: [detail, caption].filter(Boolean).join(' · '),
    onPress: () => onSelect?.(id),
  };
  if (kind !== 'person') return <Marker {...shared} pinColor={color} />;
  return (
    <Marker {...shared} anchor={{ x: 0.5, y: 0.5 }} opacity={stale ? 0.4 : 1} tracksViewChanges={false}>
      <View style={[styles.person, { backgroundColor: color }]} />
    </Marker>
  );
});

const styles = StyleSheet.create({
  person: { width: 22, height: 22, borderRadius: 11, borderWidth: 3, borderColor: 'white' },
});
