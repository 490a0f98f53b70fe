import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {
  memo,
  startTransition,
  useCallback,
  useOptimistic,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/locale';
import { space } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const MAX_QUERY_LENGTH = 80;

/**
 * Shows each keystroke at once and reports it in a transition, so that results
 * never hold up typing. `value` may trail the box; a submit event's text cannot.
 */
export function SearchField({
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactNode {
  const [text, setOptimisticText] = useOptimistic(value);
  const changeText = useCallback(
    (newText: string): void =>
      startTransition(() => {
        setOptimisticText(newText);
        onChangeText(newText);
      }),
    [onChangeText, setOptimisticText],
  );

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<SearchIcon />}
      trailing={value !== '' && <ClearButton onChangeText={changeText} />}
      value={text}
      onChangeText={changeText}
      {...props}
    />
  );
}

// Both are memoized, so that a keystroke's own task renders only the input.
const SearchIcon = memo(function SearchIcon(): ReactNode {
  return (
    <View style={styles.searchIcon}>
      <Icon icon={Search} color="muted" size={20} />
    </View>
  );
});

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<TextFieldProps, 'onChangeText'>): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon={X}
      size={18}
      color="muted"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
});

const styles = StyleSheet.create({ searchIcon: { paddingLeft: space.m } });
