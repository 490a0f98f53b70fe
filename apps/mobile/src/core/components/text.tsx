import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  getCachedTextStyle,
  scriptOf,
  type TextSize,
} from '../theme/text-style';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface Props extends TextProps {
  size?: TextSize;
  color?: ColorName;
  bold?: boolean;
  struck?: boolean;
  centered?: boolean;
}

/** Text in the bundled font for its script. */
export function Text({
  size = 'body',
  color = 'text',
  bold = false,
  struck,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const words = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        // Inter's tabular set also widens the hyphen, which looks odd in names.
        /\d:\d/.test(words) && styles.tabular,
        struck && styles.struck,
        centered && styles.centered,
        getCachedTextStyle(scriptOf(words), size, bold, colors[color]),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
