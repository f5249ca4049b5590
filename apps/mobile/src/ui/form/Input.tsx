import { useId, type ComponentProps, type ComponentRef } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon, type IconSource } from '../display/Icon';
import { PanelAwareInput } from '../sheet/BottomPanel';
import { Text } from '../display/Text';
import { makeStyles, useTheme } from '../theme/theme';
import { useControlStyles } from './control-styles';
import { Field, type FieldProps } from './Field';

export type InputHandle = ComponentRef<typeof TextInput>;

/** The keypad and the typing aids that suit each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
} as const;

export interface InputProps extends FieldProps, ComponentProps<typeof TextInput> {
  kind?: keyof typeof KINDS;
  icon?: IconSource;
  /** Shown inside the box, after the value: km, min, €. */
  unit?: string;
  /** Leaves the label to screen readers, as in a search box. */
  hideLabel?: boolean;
}

export function Input(props: InputProps) {
  const { label, hint, error, optional, grow, kind = 'text', icon, unit, hideLabel, style, ...input } = props;
  const control = useControlStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const validity = { 'aria-invalid': !!error, 'aria-describedby': error || hint ? noteId : undefined };

  const box = (
    <View style={[styles.frame, hideLabel && grow && styles.grow]}>
      <PanelAwareInput
        aria-label={label}
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        {...validity}
        {...KINDS[kind]}
        {...input}
        style={[
          control.box,
          control.text,
          input.multiline && styles.multiline,
          icon && styles.afterIcon,
          !!unit && styles.beforeUnit,
          !!error && control.invalid,
          input.readOnly && control.locked,
          style,
        ]}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon as={icon} size={16} color="textMuted" />
        </View>
      )}
      {unit && (
        <Text color="textMuted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
  return hideLabel ? box : <Field {...{ label, hint, error, optional, grow, noteId }}>{box}</Field>;
}

const useStyles = makeStyles(({ space }) => ({
  frame: { justifyContent: 'center' },
  grow: { flex: 1 },
  multiline: { minHeight: 76, paddingVertical: space.sm, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: 36 },
  beforeUnit: { paddingRight: space.xxxl },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  unit: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
