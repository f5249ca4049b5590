import { useEffect, useRef, type ComponentRef } from 'react';
import type { View, ViewProps } from 'react-native';
import { useLayout } from '../theme/theme';

export interface RadioGroupProps<Value, Choice> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Choice[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** At a desk, takes the keyboard as soon as it shows. */
  autoFocus?: boolean;
}

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Makes a set of radios a single stop for the Tab key, with the arrows moving within it. */
export function useRadioGroup<Value>(props: RadioGroupProps<Value, { value: Value; disabled?: boolean }>) {
  const { label, options, value, onChange, autoFocus } = props;
  const radios = useRef(new Map<Value, ComponentRef<typeof View> | null>());
  const choosable = options.filter(({ disabled }) => !disabled).map((option) => option.value);
  const chosenIndex = choosable.findIndex((option) => option === value);
  const tabStop = choosable[Math.max(0, chosenIndex)] as Value;

  const takesFocus = useRef(useLayout().isDesk && autoFocus);
  useEffect(() => {
    if (takesFocus.current) radios.current.get(tabStop)?.focus();
    takesFocus.current = false;
  }, [tabStop]);

  const group: ViewProps = {
    role: 'radiogroup',
    'aria-label': label,
    onKeyDown(event) {
      const step = ARROW_STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      // With nothing chosen yet, the first arrow chooses the radio that has the focus.
      const next =
        chosenIndex < 0 ? tabStop : (choosable.at((chosenIndex + step) % choosable.length) as Value);
      onChange(next);
      radios.current.get(next)?.focus();
    },
  };
  const radio = (option: Value) => ({
    ref: (view: ComponentRef<typeof View> | null) => void radios.current.set(option, view),
    tabIndex: option === tabStop ? (0 as const) : (-1 as const),
    selected: option === value,
    onPress: () => onChange(option),
  });
  return { group, radio };
}
