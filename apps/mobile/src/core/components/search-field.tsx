import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/locale';
import { space } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const MAX_QUERY_LENGTH = 80;

/** A keystroke renders only this component. All else follows in a transition. */
function OptimisticTextField({
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactNode {
  const [text, setOptimisticText] = useOptimistic(value);
  const changeText = (newText: string): void =>
    startTransition(() => {
      setOptimisticText(newText);
      onChangeText(newText);
    });

  return <TextField {...props} value={text} onChangeText={changeText} />;
}

/**
 * A box whose results never hold up typing. `value` may trail the box; a submit
 * event's text cannot.
 */
export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useLocale();

  return (
    <OptimisticTextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={
        <View style={styles.lens}>
          <Icon icon={Search} color="muted" size={20} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ lens: { paddingLeft: space.m } });
