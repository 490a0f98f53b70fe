import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { IconButton } from '../components/icon-button';
import { useLocale } from '../i18n/locale';

export function MenuButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('common.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}
