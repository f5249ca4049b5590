import type { Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../display/Icon';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles, useIsCramped } from '../theme/theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useRadioGroup, type RadioGroupProps } from './use-radio-group';

interface RowContent {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Content({ title, subtitle, leading, trailing, muted }: RowContent & { muted?: boolean }) {
  const isCramped = useIsCramped();
  return (
    <>
      {leading}
      <Column grow>
        <Text variant="bodyStrong" color={muted ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isCramped && trailing && <Row wrap>{trailing}</Row>}
      </Column>
      {!isCramped && trailing}
    </>
  );
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  href?: Href;
  /** Says what a press does, when it does not open something. */
  icon?: IconSource;
}

/** A ruled line of a list. One that can be pressed must not hold a button of its own. */
export function ListRow({ onPress, href, icon = ChevronRight, ...content }: ListRowProps) {
  const styles = useStyles();
  if (!onPress && !href) {
    return (
      <View style={styles.row}>
        <Content {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} href={href} style={styles.row}>
      <Content {...content} />
      <Icon as={icon} color="textMuted" />
    </Touchable>
  );
}

export interface OptionContent extends RowContent {
  /** Say why in `subtitle` or `trailing`. */
  disabled?: boolean;
}

interface OptionRowsProps<Value> extends RadioGroupProps<Value, OptionContent & { value: Value }> {
  /** Follows a press, but not the arrows, which only pass through the options. */
  onPressed?: () => void;
}

/** One choice among several, each on a ruled line. */
export function OptionRows<Value>({ onPressed, ...props }: OptionRowsProps<Value>) {
  const { group, radio } = useRadioGroup(props);
  return (
    <View {...group}>
      {props.options.map(({ value, ...content }) => (
        <OptionRow
          key={String(value)}
          {...content}
          {...radio(value)}
          onPress={() => {
            props.onChange(value);
            onPressed?.();
          }}
        />
      ))}
    </View>
  );
}

type OptionRowProps = OptionContent &
  Pick<TouchableProps, 'ref' | 'tabIndex' | 'onPress'> & { selected: boolean };

function OptionRow({ ref, tabIndex, selected, onPress, disabled, ...content }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      tabIndex={tabIndex}
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.option, selected && styles.selected]}
      activeStyle={selected ? styles.selected : undefined}
    >
      <View style={[styles.radio, selected && styles.radioOn, disabled && styles.radioDisabled]} />
      <Content {...content} muted={disabled} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContent, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** False among a form's fields, which have no rules between them. */
  ruled?: boolean;
}

/** The whole row is the switch, which makes it easy to hit from a cradle. */
export function SwitchRow({ value, onChange, disabled, ruled = true, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !ruled && styles.unruled]}
    >
      <Content {...content} muted={disabled} />
      <View style={[styles.track, value && styles.trackOn, disabled && styles.trackDisabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: controlHeight + space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  unruled: { paddingVertical: 0, borderBottomWidth: 0 },
  option: { paddingHorizontal: space.md },
  selected: { backgroundColor: colors.selected },
  radio: { width: 18, height: 18, borderRadius: 9, borderWidth: 2, borderColor: colors.border },
  radioOn: { borderWidth: 6, borderColor: colors.text },
  radioDisabled: { borderColor: colors.rule, backgroundColor: colors.sunken },
  track: { width: 46, padding: 3, borderWidth: 1, borderColor: colors.border, borderRadius: radius },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.onAccent, alignItems: 'flex-end' },
  trackDisabled: { opacity: 0.5 },
  thumb: { width: 18, height: 18, backgroundColor: colors.border },
  thumbOn: { backgroundColor: colors.onAccent },
}));
