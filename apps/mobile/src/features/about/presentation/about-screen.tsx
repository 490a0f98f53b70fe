import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '@/core/components/banner';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { ScrollBody } from '@/core/components/scroll-body';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { strings } from '@/core/i18n/strings';
import { Credits, type Topic } from './credits';
import { Identity } from './identity';
import { PrivacyStatement } from './privacy-statement';

const TOPICS = Object.keys(strings.topics) as Topic[];

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('screens.about')}>
      <ScrollBody>
        <Identity />
        <Banner icon={Info} message={t('about.independent')} />
        <Section title={t('privacy.title')}>
          <PrivacyStatement />
        </Section>
        <Section title={t('about.sourcesAndLimits')}>
          <Column gap="s">
            {TOPICS.map((topic) => (
              <Card key={topic} look="outlined">
                <Credits topic={topic}>
                  <Text size="detail" color="muted">
                    {t(`limits.${topic}`)}
                  </Text>
                </Credits>
              </Card>
            ))}
          </Column>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
