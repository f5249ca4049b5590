import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stopMarker } from '@/parts/job/stop-marker';
import { AppMap } from '@/parts/AppMap';
import { routeLine } from '@/parts/roads/queries';
import { useTheme } from '@/ui';
import { useHomeArea } from './use-home-area';
import { useQuote } from './use-quote';
import { addressOf, pointOf, type RequestControl, stopsIn } from './values';

/** Shows each place as it is picked, so that the wrong town is noticed while the caller is still on the line. */
export function RoutePreview({ control }: { control: RequestControl }) {
  const { t } = useTranslation('job');
  const { colors } = useTheme();
  const homeArea = useHomeArea();
  const { quote, isStale } = useQuote(control);
  const line = isStale ? [] : (quote?.line ?? []);
  const pinned = useWatch({
    control,
    compute: (values) =>
      stopsIn(values).flatMap((stop) => {
        const point = pointOf(values, stop);
        return point ? { stop, point, address: addressOf(values, stop) } : [];
      }),
  });
  const markers = pinned.map(({ stop, point, address }) =>
    stopMarker(stop === 'dest' ? 'destination' : stop, point, address, colors),
  );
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
