import { Icon, type IconSource } from '../display/Icon';
import { Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useRadioGroup, type RadioGroupProps } from './use-radio-group';

interface ChipProps extends Pick<TouchableProps, 'ref' | 'tabIndex' | 'style'> {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts at once and holds no state. */
  selected?: boolean;
  /** `radio` when only one of its group can be chosen. */
  role?: 'checkbox' | 'radio';
  icon?: IconSource;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  disabled,
  style,
  ...focus
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'surface' : disabled ? 'textMuted' : 'text';
  return (
    <Touchable
      {...focus}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, disabled && styles.disabled, selected && styles.selected, style]}
      activeStyle={selected ? styles.selected : undefined}
    >
      {icon && <Icon as={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} align="center" style={styles.label}>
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

export interface ChipGroupProps<Value> extends RadioGroupProps<Value, Option<Value>> {
  /** By default chips flow like words. A `bar` joins a scale such as 1 to 8, and a `grid` has two even columns. */
  layout?: 'bar' | 'grid';
}

/** One choice among a few. */
export function ChipGroup<Value>({ layout, ...props }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const { group, radio } = useRadioGroup(props);
  return (
    <Row {...group} wrap={layout !== 'bar'} align="stretch" style={layout === 'bar' && styles.joined}>
      {props.options.map(({ value, ...chip }) => (
        <Chip key={String(value)} {...chip} {...radio(value)} role="radio" style={layout && styles[layout]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, size, space }) => ({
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
  grid: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm, paddingVertical: space.xs },
  joined: { gap: 0, paddingLeft: 1 },
  bar: {
    marginLeft: -1,
    borderRadius: 0,
    ...(size === 'phone' && { flex: 1, minWidth: 0, paddingHorizontal: 0 }),
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.rule },
}));
