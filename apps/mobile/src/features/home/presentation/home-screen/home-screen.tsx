import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { Section } from '@/core/components/section';
import { useLocale } from '@/core/i18n/locale';
import { LanguageToggle } from '@/features/preferences';
import { useReadFailureNotice, useSavedRoutes } from '@/features/saved-routes';
import { PLAN_AND_LEARN, RIGHT_NOW } from '../destinations';
import { NoSavedRoutes } from './no-saved-routes';
import { RouteCards } from './route-cards';
import { Tiles } from './tiles';

export function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const routes = useSavedRoutes();
  useReadFailureNotice();

  return (
    <Screen
      title={t('common.appName')}
      tools={
        <Row gap="none">
          <IconButton
            icon={Settings}
            label={t('screens.settings')}
            onPress={() => router.push('/settings')}
          />
          <LanguageToggle />
        </Row>
      }
    >
      {routes && (
        <ScrollBody>
          {routes.length > 0 ? (
            <RouteCards routes={routes} />
          ) : (
            <NoSavedRoutes />
          )}
          <Section title={t('home.rightNow')}>
            <Tiles isLarge destinations={RIGHT_NOW} />
          </Section>
          <Section title={t('home.planAndLearn')}>
            <Tiles destinations={PLAN_AND_LEARN} />
          </Section>
        </ScrollBody>
      )}
    </Screen>
  );
}
