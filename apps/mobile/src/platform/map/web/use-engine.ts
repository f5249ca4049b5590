import type { Point } from '@taxi/domain/common/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapPalette } from '../palette';
import type { MapProps } from '../types';
import type { MapEngine } from './engine';
import { loadMapStyles } from './public-files';

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** MapLibre is a third of the app's weight, so it is fetched when a map is first shown. */
const loadPool = () => Promise.all([import('./engine-pool'), loadMapStyles()]).then(([pool]) => pool);

/** Opens a map in `container`, once the screen around it is on show. */
export function useEngine(props: MapProps, palette: MapPalette) {
  const { styleUrl, embedded = false } = props;
  const { t } = useTranslation('map');
  const container = useRef<HTMLDivElement>(null);
  const [engine, setEngine] = useState<MapEngine>();
  const [hasFailed, setFailed] = useState(false);
  const [isDrawn, setDrawn] = useState(false);

  const onTap = useEffectEvent((point: Point, markerId?: string) => {
    props.onPlace?.(point);
    if (markerId) props.onSelect?.(markerId);
  });

  const open = useEffectEvent(({ borrowEngine }: Awaited<ReturnType<typeof loadPool>>) => {
    if (styleUrl === undefined || !container.current) return;
    const locale = {
      'CooperativeGesturesHandler.WindowsHelpText': t('zoomHint', { key: 'Ctrl' }),
      'CooperativeGesturesHandler.MacHelpText': t('zoomHint', { key: '⌘' }),
      'CooperativeGesturesHandler.MobileHelpText': t('panHint'),
    };
    const borrowed = borrowEngine(
      { styleUrl, palette, locale, outlineCredit: t('outlineCredit') },
      {
        element: container.current,
        title: props.accessibilityLabel,
        points: props.frame.points,
        embedded,
        onTap: (...tap) => onTap(...tap),
        onFailure: () => setFailed(true),
        onDrawn: () => setDrawn(true),
      },
    );
    setEngine(borrowed.engine);
    return borrowed.giveBack;
  });

  useEffect(() => {
    let giveBack: (() => void) | undefined;
    let isWanted = true;
    nextPaint()
      .then(loadPool)
      .then((pool) => (giveBack = isWanted ? open(pool) : undefined))
      .catch(() => setFailed(true));
    return () => {
      isWanted = false;
      giveBack?.();
      setEngine(undefined);
      setDrawn(false);
    };
  }, [styleUrl, palette, embedded]);

  return { container, engine, isDrawn, hasFailed };
}
