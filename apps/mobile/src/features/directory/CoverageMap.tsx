import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { baseOf } from '@taxi/domain/directory/coverage';
import type { Provider } from '@taxi/domain/directory/provider';
import { AppMap } from '@/parts/AppMap';
import { edgeOf, type MapMarker } from '@/platform/map';
import { useTheme } from '@/ui';

const NORTH_OF_CANARIES = 34;
const FEW = 20;

/** With the Canaries in view too, a whole country's areas are too small to read. */
function worthFraming<Area extends MapMarker>(areas: Area[]): Area[] {
  const northern = areas.filter(({ lat }) => lat > NORTH_OF_CANARIES);
  return northern.length > Math.max(FEW, areas.length / 2) ? northern : areas;
}

interface Props {
  providers: Provider[];
  /** The view moves to the providers when this changes. */
  frameKey: string;
  onOpen: (providerOrgId: string) => void;
}

export function CoverageMap({ providers, frameKey, onOpen }: Props) {
  const { t } = useTranslation('directory');
  const { colors } = useTheme();
  const markers = useMemo(
    () =>
      providers.flatMap((provider): (MapMarker & { radiusKm: number })[] => {
        const { providerOrgId: id, name, baseLabel, paused, radiusKm } = provider;
        const base = baseOf(provider);
        if (!base || !radiusKm) return [];
        return [
          {
            ...base,
            id,
            radiusKm,
            kind: 'person',
            label: name,
            detail: baseLabel,
            stale: paused,
            color: paused ? colors.textMuted : colors.info,
          },
        ];
      }),
    [providers, colors],
  );
  const areas = useMemo(() => markers.filter(({ stale }) => !stale), [markers]);
  const points = useMemo(() => worthFraming(markers).flatMap((area) => edgeOf(area, 4)), [markers]);
  return (
    <AppMap
      accessibilityLabel={t('mapLabel')}
      markers={markers}
      areas={areas}
      frame={{ key: frameKey, points }}
      onSelect={onOpen}
    />
  );
}
