import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/core/components/card';
import { RoundIcon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { useOpenLink } from '@/core/navigation/use-open-link';
import { space } from '@/core/theme/tokens';

// In the app itself, as whoever needs them may have no network.
const HELPLINES = [
  { number: '139', purpose: 'articles.railwayHelp', color: 'accent' },
  { number: '112', purpose: 'articles.emergency', color: 'danger' },
] as const;

export function Helplines(): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  return (
    <View style={styles.cards}>
      {HELPLINES.map(({ number, purpose, color }) => (
        <Card
          key={number}
          aria-label={sentence(t('articles.call', { number }), t(purpose))}
          style={styles.card}
          onPress={() => void openLink(`tel:${number}`)}
        >
          <Row>
            <RoundIcon icon={Phone} color={color} size={36} />
            <Text bold size="headline">
              {number}
            </Text>
          </Row>
          <Text size="detail" color="muted">
            {t(purpose)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  card: { flexGrow: 1, minWidth: '45%', gap: space.xs },
});
