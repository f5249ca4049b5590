import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stopMarker } from '@/parts/job/stop-marker';
import { AppMap } from '@/parts/AppMap';
import { routeLine } from '@/parts/roads/queries';
import { useTheme } from '@/ui';
import { useHomeArea } from './use-home-area';
import { useQuote } from './use-quote';
import type { RequestControl, Stop } from './values';

function useStopMarkers(control: RequestControl, stop: Stop) {
  const { colors } = useTheme();
  const [address, lat, lng] = useWatch({ control, name: [`${stop}Address`, `${stop}Lat`, `${stop}Lng`] });
  if (lat === null || lng === null) return [];
  return [stopMarker(stop === 'pickup' ? 'pickup' : 'destination', { lat, lng }, address, colors)];
}

/** Shows each place as it is picked, so that the wrong town is noticed while the caller is still on the line. */
export function RoutePreview({ control }: { control: RequestControl }) {
  const { t } = useTranslation('job');
  const { colors } = useTheme();
  const homeArea = useHomeArea();
  const { quote, isStale } = useQuote(control);
  const line = isStale ? [] : (quote?.line ?? []);
  const markers = [...useStopMarkers(control, 'pickup'), ...useStopMarkers(control, 'dest')];
  return (
    <AppMap
      accessibilityLabel={t('map')}
      markers={markers}
      lines={markers.length > 1 ? [routeLine(line, markers, colors.border)] : []}
      frame={{
        key: [line.length, ...markers.map(({ lat, lng }) => [lat, lng])].join(),
        points: markers.length > 0 ? [...markers, ...line] : homeArea,
      }}
    />
  );
}
