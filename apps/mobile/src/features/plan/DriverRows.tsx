import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Formats } from '@/i18n/formats';
import { makeStyles, Text, useLayout } from '@/ui';
import { DriverRow, NAME_WIDTH } from './DriverRow';
import { type Span, timeScale } from './time-scale';
import type { DriverDay } from './use-day-plan';
import { useKeptInView } from './use-kept-in-view';
import type { Pencilling } from './use-pencilling';

type Props = { rows: DriverDay[]; hours: Span; format: Formats; pencilling: Pencilling };

const AXIS_HEIGHT = 24;

/** The hours are ruled once, behind the rows that scroll over them. */
export function DriverRows({ rows, hours, format, pencilling }: Props) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { isPhone } = useLayout();
  const [width, setWidth] = useState(0);
  const list = useRef<FlashListRef<DriverDay>>(null);
  useKeptInView(list, pencilling.cursor ? rows.indexOf(pencilling.cursor) : -1);
  const scale = timeScale(hours, width);
  return (
    <View style={styles.rows}>
      <View
        aria-hidden
        style={[styles.hours, !isPhone && { marginLeft: NAME_WIDTH }]}
        // A screen that lies under another has no width, and must keep its place in the list.
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
      >
        {scale.ticks.map(({ at, left }) => (
          <View key={at} style={[styles.hour, { left }]}>
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1}>
              {format.time(at)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.axis} />
      {width > 0 && (
        <FlashList
          ref={list}
          testID="plan-rows"
          data={rows}
          keyExtractor={({ driver }) => driver.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <DriverRow row={item} scale={scale} pencilling={pencilling} />}
          ListEmptyComponent={
            <Text color="textMuted" style={styles.nobody}>
              {t('noDrivers')}
            </Text>
          }
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  rows: { flex: 1 },
  hours: { position: 'absolute', top: 0, bottom: 0, left: gutter, right: gutter, pointerEvents: 'none' },
  hour: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingTop: space.xs,
    paddingLeft: space.xxs,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  axis: { height: AXIS_HEIGHT, borderBottomWidth: 2, borderColor: colors.text },
  nobody: { padding: gutter, backgroundColor: colors.surface },
}));
