import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../display/Badge';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';
import type { Tone } from '../theme/tokens';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number; countTone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** When the tabs overflow, the current one is brought into view with this much of those before it. */
const ROOM_BEFORE_CURRENT = 120;

/** Runs from edge to edge under a screen's title. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onLayout={({ nativeEvent: { layout } }) => {
            if (tab.value === value)
              strip.current?.scrollTo({ x: layout.x - ROOM_BEFORE_CURRENT, animated: false });
          }}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.current]}
        >
          <Text variant="bodyStrong" color={tab.value === value ? 'text' : 'textMuted'}>
            {tab.label}
          </Text>
          {!!tab.count && <Badge label={String(tab.count)} tone={tab.countTone} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, gutter, space, scheme }) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.rule },
  tabs: { paddingHorizontal: gutter - space.md },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: scheme === 'light' ? colors.text : colors.accent },
}));
