import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import type { strings } from '@/core/i18n/strings';

export type Topic = keyof typeof strings.topics;

const LICENCES: Partial<Record<Topic, { name: string; url: string }>> = {
  network: {
    name: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  localities: {
    name: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
};

interface Props {
  topic: Topic;
  /** Shown below the sources. */
  children?: ReactNode;
}

/** Where one kind of the app's data comes from. */
export function Credits({ topic, children }: Props): ReactNode {
  const { t } = useLocale();
  const licence = LICENCES[topic];
  return (
    <Column gap="s">
      <Text bold role="heading" aria-level={3}>
        {t(`topics.${topic}`)}
      </Text>
      <Text size="detail">{t(`sources.${topic}`)}</Text>
      {children}
      {licence && (
        <Row>
          <Button
            icon={ExternalLink}
            label={t('about.licence', { name: licence.name })}
            onPress={() => void openBrowserAsync(licence.url)}
          />
        </Row>
      )}
    </Column>
  );
}
