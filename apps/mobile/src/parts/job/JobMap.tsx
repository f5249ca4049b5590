import { useTranslation } from 'react-i18next';
import { destinationOf, pickupOf, placesOf, type JobDetail } from '@taxi/domain/jobs/model';
import { isFinal, isHeld } from '@taxi/domain/jobs/status';
import { stopsOf } from '@taxi/domain/jobs/stops';
import { isFresh } from '@taxi/domain/location/positions';
import { useFormat } from '@/i18n/use-format';
import { AppMap } from '../AppMap';
import { MARKER_COLORS, type MapLine, type MapMarker } from '@/platform/map';
import { useTrace } from '@/sync';
import { useTheme } from '@/ui';
import { routeLine, useRoute } from '../roads/queries';
import { stopMarker } from './stop-marker';
import { useInstant } from '../use-instant';
import { suggestedPickup } from './suggested-pickup';

export function JobMap({ job, embedded }: { job: JobDetail; embedded?: boolean }) {
  const { t } = useTranslation('job');
  const { colors } = useTheme();
  const format = useFormat();
  const now = useInstant();
  const trace = useTrace(job.id, job.driverId !== null).data;
  const route = useRoute(job);
  const position = isHeld(job.status) ? trace?.position : null;
  const suggestion = isFinal(job.status) ? null : suggestedPickup(job);
  const [pickup, destination] = [pickupOf(job), destinationOf(job)];

  const markers: MapMarker[] = [
    stopMarker('pickup', pickup, job.pickupAddress, colors),
    ...stopsOf(job).map((stop) => stopMarker(stop.index, stop, stop.address, colors)),
    stopMarker('destination', destination, job.destAddress, colors),
  ];
  if (job.proposedDest) {
    const marker = stopMarker('destination', job.proposedDest, job.proposedDest.address, colors);
    markers.push({
      ...marker,
      id: 'proposed',
      color: MARKER_COLORS.orange,
      caption: t('event.destination_proposed'),
    });
  }
  if (suggestion) {
    markers.push({
      ...suggestion,
      id: 'passenger',
      kind: 'person',
      color: MARKER_COLORS.orange,
      label: t('suggestion.marker'),
    });
  }
  if (position) {
    markers.push({
      id: position.memberId,
      kind: 'person',
      lat: position.lat,
      lng: position.lng,
      color: MARKER_COLORS.blue,
      label: job.driverName ?? '',
      caption: format.ago(position.at, now),
      detail: job.vehiclePlate ?? undefined,
      stale: !isFresh(position, now),
    });
  }

  const lines: MapLine[] = [routeLine(route?.line, placesOf(job), colors.border)];
  if (trace && trace.points.length > 1)
    lines.push({ kind: 'driven', color: MARKER_COLORS.blue, points: trace.points });

  return (
    <AppMap
      accessibilityLabel={t('map')}
      markers={markers}
      lines={lines}
      // A moving taxi must not drag the view along; its appearing, or a moved pin, does reframe it.
      frame={{
        key: JSON.stringify([job.id, placesOf(job), markers.length, route?.source === 'roads']),
        points: [...markers, ...(route?.line ?? [])],
      }}
      embedded={embedded}
    />
  );
}
