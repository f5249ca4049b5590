import { Icon, type IconSource } from './Icon';
import { Row } from './stacks';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts at once and holds no state. */
  selected?: boolean;
  /** `radio` when only one of its group can be chosen. */
  role?: 'checkbox' | 'radio';
  icon?: IconSource;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, role = 'checkbox', icon, disabled }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'surface' : disabled ? 'textMuted' : 'text';
  return (
    <Touchable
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

/** One choice among a few. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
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
