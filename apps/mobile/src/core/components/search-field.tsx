import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/locale';
import { space } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

const LONGEST_QUERY = 80;

export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useLocale();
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
