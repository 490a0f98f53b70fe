import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/core/components/icon';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { ExpressTimetableDialog } from '@/features/express-timetable';
import {
  HOME,
  PLAN_AND_LEARN,
  RIGHT_NOW,
  THE_APP,
  type Destination,
} from './destinations';

interface Props {
  onClose: () => void;
}

export function DrawerMenu({ onClose }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const pathname = usePathname();
  const { top, bottom, left } = useSafeAreaInsets();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // The web hides a closed drawer, which runs this cleanup but keeps the state.
  useEffect(() => () => setIsDialogOpen(false), []);

  // Sections replace each other on the stack, so Back returns to Home.
  function navigateToSection(href: Href): void {
    if (href === '/') router.dismissTo(href);
    else if (pathname === '/') router.push(href);
    else router.replace(href);
  }

  function openDestination({ href }: Destination): void {
    if (!href) {
      setIsDialogOpen(true);
      return;
    }
    if (href !== pathname) navigateToSection(href);
    // An open drawer is a history entry. Closed in the same state update as a
    // push, it would cancel that push's entry in the browser's history.
    requestAnimationFrame(onClose);
  }

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={{
        paddingTop: top,
        paddingBottom: bottom + space.l,
        paddingLeft: left,
      }}
    >
      <Text bold size="title" style={styles.name}>
        {t('common.appName')}
      </Text>
      {[HOME, ...RIGHT_NOW, ...PLAN_AND_LEARN, ...THE_APP].map(
        (destination) => {
          const isOpen = destination.href === pathname;
          return (
            <Tappable
              key={destination.name}
              style={[styles.item, isOpen && styles.open]}
              onPress={() => openDestination(destination)}
            >
              <Icon icon={destination.icon} color={destination.color} />
              <Text bold={isOpen}>{t(`screens.${destination.name}`)}</Text>
            </Tappable>
          );
        },
      )}
      {isDialogOpen && (
        <ExpressTimetableDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  name: { paddingHorizontal: space.xl, paddingVertical: space.l },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    marginHorizontal: space.m,
    padding: space.m,
    borderRadius: radius.control,
  },
  open: { backgroundColor: colors.brandTint },
}));
