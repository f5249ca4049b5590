import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A ready style for each value of a prop. On the web these are CSS classes, whereas a style made
 * during a render is compiled again and written into its element every time.
 */
export function styleForEach<const Value extends string, Style extends TextStyle>(
  values: readonly Value[],
  styleOf: (value: Value) => Style,
) {
  const styles = Object.fromEntries(values.map((value) => [value, styleOf(value)]));
  return StyleSheet.create(styles as Record<Value, Style>);
}
