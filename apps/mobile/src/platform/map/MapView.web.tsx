import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Column, useLayout, useTheme } from '@/ui';
import { MapButtons } from './MapButtons';
import { MarkerList } from './MarkerList';
import { mapPalettes } from './palette';
import type { MapProps } from './types';
import { useEngine } from './web/use-engine';

export function MapView(props: MapProps) {
  const { markers, lines, areas, frame, selectedId, onSelect, onPlace, embedded = false } = props;
  const { t } = useTranslation('map');
  const palette = mapPalettes[useTheme().scheme];
  const { isPhone } = useLayout();
  const { container, engine, isDrawn, hasFailed } = useEngine(props, palette);
  const [showsList, setShowsList] = useState(false);

  const showAll = () => engine?.frame(frame.points);
  const onNewFrame = useEffectEvent(showAll);
  useEffect(() => onNewFrame(), [frame.key]);
  useEffect(() => void engine?.showMarkers(markers, selectedId), [engine, markers, selectedId]);
  useEffect(() => engine?.showLines(lines ?? []), [engine, lines]);
  useEffect(() => engine?.showAreas(areas ?? []), [engine, areas]);

  if (hasFailed) return <MarkerList markers={markers} onSelect={onSelect} note={t('unavailable')} />;

  const containerStyle = {
    flex: 1,
    position: 'relative',
    visibility: isDrawn && !showsList ? 'visible' : 'hidden',
    '--map-ground': palette.land,
    '--map-ink': palette.label,
  } as const;
  const zoomButtons = [
    { icon: Plus, label: t('zoomIn'), onPress: () => engine?.zoomBy(1) },
    { icon: Minus, label: t('zoomOut'), onPress: () => engine?.zoomBy(-1) },
  ];
  const mapButtons = [
    ...(embedded || (isPhone && !onPlace) ? [] : zoomButtons),
    { icon: Scan, label: t('showAll'), onPress: showAll },
    { icon: List, label: t('showList'), onPress: () => setShowsList(true) },
  ];
  const listButtons = [{ icon: MapIcon, label: t('showMap'), onPress: () => setShowsList(false) }];
  return (
    <Column grow testID="map" style={{ backgroundColor: palette.land }}>
      <div ref={container} aria-busy={!isDrawn} style={containerStyle} />
      {!isDrawn && (
        <ActivityIndicator aria-label={t('loading')} color={palette.label} style={StyleSheet.absoluteFill} />
      )}
      {showsList && (
        <View style={StyleSheet.absoluteFill}>
          <MarkerList markers={markers} onSelect={onSelect} />
        </View>
      )}
      <MapButtons buttons={showsList ? listButtons : mapButtons} />
    </Column>
  );
}
