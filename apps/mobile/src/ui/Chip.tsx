import { useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Row } from './stacks';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'ref' | 'tabIndex'> {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts at once and holds no state. */
  selected?: boolean;
  /** `radio` when only one of its group can be chosen. */
  role?: 'checkbox' | 'radio';
  icon?: IconSource;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, role = 'checkbox', icon, disabled, ...focus }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'surface' : disabled ? 'textMuted' : 'text';
  return (
    <Touchable
      {...focus}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, disabled && styles.disabled, selected && styles.selected]}
      activeStyle={selected ? styles.selected : undefined}
    >
      {icon && <Icon as={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
  disabled?: boolean;
}

export interface ChipGroupProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** One choice among a few. It is a single stop for the Tab key, and the arrows move within it. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const chips = useRef(new Map<Value, ComponentRef<typeof View> | null>());
  const choosable = options.filter(({ disabled }) => !disabled).map((option) => option.value);
  const tabStop = Math.max(
    0,
    choosable.findIndex((option) => option === value),
  );

  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      onKeyDown={(event) => {
        const step = ARROW_STEPS[event.nativeEvent.key];
        if (!step) return;
        event.preventDefault();
        const next = choosable.at((tabStop + step) % choosable.length) as Value;
        onChange(next);
        chips.current.get(next)?.focus();
      }}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          ref={(view) => void chips.current.set(option, view)}
          role="radio"
          tabIndex={option === choosable[tabStop] ? 0 : -1}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: controlHeight,
    minWidth: controlHeight,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.rule },
}));
