import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { scriptOf, textStyle } from '../theme/text-style';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { themedStyles, useColors } from '../theme/use-colors';
import { Row } from './layout';

// Focused before its dialog is up, a field gets no keyboard on Android, and a
// browser loses the button that the focus should go back to.
const FOCUS_DELAY = 100;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  leading,
  trailing,
  autoFocus,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // As `lineHeight`, the line's height would push an iOS input's text off centre.
  const { fontFamily, fontSize, lineHeight } = textStyle(
    scriptOf(props.value || label),
    'body',
  );
  const minHeight = Math.max(TOUCH_SIZE, lineHeight);

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Row gap="none" style={[styles.field, isFocused && styles.focused]}>
      {leading}
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        style={[styles.input, { fontFamily, fontSize, minHeight }]}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.m,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
