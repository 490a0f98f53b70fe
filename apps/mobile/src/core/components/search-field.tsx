import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/locale';
import { space } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const LONGEST_QUERY = 80;

/**
 * Shows each keystroke at once and reports it in a transition, so that results
 * never hold up typing. `value` may trail the box; a submit event's text cannot.
 */
export function SearchField({
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useLocale();
  const [text, showText] = useOptimistic(value);
  const change = (typed: string): void =>
    startTransition(() => {
      showText(typed);
      onChangeText(typed);
    });

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_QUERY}
      leading={
        <View style={styles.lens}>
          <Icon icon={Search} color="muted" size={20} />
        </View>
      }
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={t('common.clear')}
            onPress={() => change('')}
          />
        )
      }
      value={text}
      onChangeText={change}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ lens: { paddingLeft: space.m } });
