import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Point } from '@taxi/domain/common/geo';
import { Column, useLayout, useTheme } from '@/ui';
import { MapButtons } from './MapButtons';
import { MarkerList } from './MarkerList';
import { mapPalettes } from './palette';
import type { MapProps } from './types';
import type { MapEngine } from './web/engine';

export function MapView(props: MapProps) {
  const { styleUrl, markers, lines, frame, selectedId, onSelect, onPlace, embedded = false } = props;
  const { t } = useTranslation('map');
  const palette = mapPalettes[useTheme().scheme];
  const { isPhone } = useLayout();
  const container = useRef<HTMLDivElement>(null);
  const [engine, setEngine] = useState<MapEngine>();
  const [hasFailed, setFailed] = useState(false);
  const [isDrawn, setDrawn] = useState(false);
  const [showsList, setShowsList] = useState(false);

  const onTap = useEffectEvent((point: Point, markerId?: string) => {
    onPlace?.(point);
    if (markerId) onSelect?.(markerId);
  });
  const openingOptions = useEffectEvent(() => ({
    points: frame.points,
    outlineCredit: t('outlineCredit'),
    locale: {
      'Map.Title': props.accessibilityLabel,
      'CooperativeGesturesHandler.WindowsHelpText': t('zoomHint', { key: 'Ctrl' }),
      'CooperativeGesturesHandler.MacHelpText': t('zoomHint', { key: '⌘' }),
      'CooperativeGesturesHandler.MobileHelpText': t('panHint'),
    },
  }));

  useEffect(() => {
    if (styleUrl === undefined) return;
    let opened: MapEngine | undefined;
    let isWanted = true;
    const onFailure = () => setFailed(true);
    loadEngine()
      .then(({ createMapEngine }) => {
        if (!isWanted || !container.current) return;
        const options = { container: container.current, styleUrl, palette, embedded, onFailure };
        opened = createMapEngine({
          ...options,
          ...openingOptions(),
          onTap: (...tap) => onTap(...tap),
          onDrawn: () => setDrawn(true),
        });
        setEngine(opened);
      })
      .catch(onFailure);
    return () => {
      isWanted = false;
      opened?.remove();
    };
  }, [styleUrl, palette, embedded]);

  const showAll = () => engine?.frame(frame.points);
  const onNewFrame = useEffectEvent(showAll);
  useEffect(() => onNewFrame(), [frame.key]);
  useEffect(() => void engine?.showMarkers(markers, selectedId), [engine, markers, selectedId]);
  useEffect(() => engine?.showLines(lines ?? []), [engine, lines]);

  if (hasFailed) return <MarkerList markers={markers} onSelect={onSelect} note={t('unavailable')} />;

  const containerStyle = {
    flex: 1,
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

/** MapLibre is a third of the app's weight, so it is fetched when a map is first shown. */
const loadEngine = () => import('./web/engine');
