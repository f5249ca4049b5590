import type { Period } from '@taxi/domain/billing/overview';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Column, GhostBox, GhostText, makeStyles, Row, Section, Text, useTheme } from '@/ui';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';

const HEIGHT = 88;
const WIDEST_BAR = 28;
/** Below this, gaps between the bars would only make them faint. */
const NARROWEST_SPACED_SLOT = 3;

export interface DayValue {
  from: string;
  to: string;
  value: number | null;
}

interface DayChartProps {
  title: string;
  /** For the whole period. */
  total: number | null;
  hint: string;
  days: DayValue[];
  per: Period;
  format: (value: number) => string;
}

/** A figure over a bar for each day, week or month. Pointing at a bar, or touching it, shows its figure. */
export function DayChart({ title, total, hint, days, per, format }: DayChartProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { colors } = useTheme();
  const calendar = useCalendar();
  const { month } = useFormat();
  const [width, setWidth] = useState(0);
  const [pointedAt, setPointedAt] = useState<number | null>(null);

  const highest = Math.max(0, ...days.map(({ value }) => value ?? 0));
  const peak = days.find(({ value }) => value === highest && value > 0);
  const slot = width / days.length;
  const barWidth = slot < NARROWEST_SPACED_SLOT ? slot : Math.min(WIDEST_BAR, slot * 0.6);
  const pointed = pointedAt === null ? undefined : days[Math.floor(pointedAt / slot)];
  const shown = pointed ? pointed.value : total;

  const bars = days.map(({ value }, index) => {
    const height = value && value > 0 ? Math.max(1, (value / highest) * HEIGHT) : 0;
    return `M${(index + 0.5) * slot - barWidth / 2} ${HEIGHT}v${-height}h${barWidth}v${height}z`;
  });
  const nameOf = ({ from, to }: DayValue) =>
    per === 'month'
      ? month(from.slice(0, 7))
      : `${from === to ? '' : `${calendar.shortDay(from)} – `}${calendar.day(to)}`;
  const chart = { title, per: t(`overview.per.${per}`) };
  const description = peak
    ? t('overview.chart', { ...chart, value: format(highest), when: nameOf(peak) })
    : t('overview.emptyChart', chart);
  const axisLabel = (day: DayValue | undefined) => (
    <Text variant="small" color="textMuted">
      {day && (per === 'month' ? nameOf(day) : calendar.shortDay(day.from))}
    </Text>
  );

  return (
    <View style={styles.chart}>
      <Section title={title}>
        <Column gap="xxs">
          <Text variant="display">{shown === null ? '—' : format(shown)}</Text>
          <Row justify="space-between" align="flex-end">
            <Text variant="small" color="textMuted" numberOfLines={1} style={styles.hint}>
              {pointed ? nameOf(pointed) : hint}
            </Text>
            <Text variant="small" color="textMuted">
              {peak && t('overview.highest', { value: format(highest) })}
            </Text>
          </Row>
          <View
            role="img"
            aria-label={description}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onPointerMove={({ nativeEvent }) => setPointedAt(nativeEvent.offsetX)}
            onPointerLeave={() => setPointedAt(null)}
            onTouchMove={({ nativeEvent }) => setPointedAt(nativeEvent.locationX)}
            onTouchEnd={() => setPointedAt(null)}
            style={styles.plot}
          >
            <Svg width={width} height={HEIGHT} style={styles.drawing}>
              {[0.5, HEIGHT / 2].map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.rule} />
              ))}
              <Path d={bars.join('')} fill={colors.textMuted} />
              {pointed && (
                <Path d={bars[days.indexOf(pointed)]} fill={colors.accent} stroke={colors.onAccent} />
              )}
            </Svg>
          </View>
          <Row aria-hidden justify="space-between">
            {axisLabel(days[0])}
            {axisLabel(days.at(-1))}
          </Row>
        </Column>
      </Section>
    </View>
  );
}

export function GhostChart({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <View style={styles.chart}>
      <Section title={title}>
        <Column gap="xxs">
          <GhostText variant="display" width={112} />
          <GhostText variant="small" width={144} />
          <GhostBox style={styles.plot} />
          <GhostText variant="small" width={40} />
        </Column>
      </Section>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  hint: { flex: 1 },
  plot: { height: HEIGHT + 1, marginTop: space.sm, borderBottomWidth: 1, borderColor: colors.border },
  drawing: { position: 'absolute', pointerEvents: 'none' },
}));
