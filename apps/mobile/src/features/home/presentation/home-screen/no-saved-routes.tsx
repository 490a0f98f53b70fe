import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Card } from '@/core/components/card';
import { RoundIcon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';

export function NoSavedRoutes(): ReactNode {
  const { t } = useLocale();
  return (
    <Card look="brand" onPress={() => router.push('/live')}>
      <Row gap="m">
        <RoundIcon icon={Star} />
        <Text>{t('saved.empty')}</Text>
      </Row>
    </Card>
  );
}
