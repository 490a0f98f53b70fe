import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { formatRupees } from '../fare-phrases';

const CLASSES = ['second', 'first'] as const;

export interface Price {
  price: number;
  remark?: string;
}

type Props = Record<(typeof CLASSES)[number], Price>;

/** One price for each class, side by side. */
export function PriceCards(prices: Props): ReactNode {
  const { t } = useLocale();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.cards, !isCramped && styles.sideBySide]}>
      {CLASSES.map((travelClass) => {
        const name = t(`fares.${travelClass}`);
        const { price, remark } = prices[travelClass];
        return (
          <Card
            key={travelClass}
            look="brand"
            aria-label={sentence(name, formatRupees(price), remark)}
            style={!isCramped && styles.half}
          >
            <Text size="detail" color="muted">
              {name}
            </Text>
            <Text bold size="display">
              {formatRupees(price)}
            </Text>
            {remark && (
              <Text size="caption" color="muted">
                {remark}
              </Text>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.s },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
