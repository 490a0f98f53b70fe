import { StyleSheet, type TextStyle } from 'react-native';

const stylesByKey = new Map<string, TextStyle>();

/**
 * Creates a style once for each list of `inputs`, which must have few distinct
 * values. An inline style is compiled again on the web, and diffed on a phone.
 */
export function getCachedStyle(
  inputs: readonly (string | boolean | undefined)[],
  createStyle: () => TextStyle,
): TextStyle {
  const key = inputs.join();
  const style =
    stylesByKey.get(key) ?? StyleSheet.create({ style: createStyle() }).style;
  stylesByKey.set(key, style);
  return style;
}
