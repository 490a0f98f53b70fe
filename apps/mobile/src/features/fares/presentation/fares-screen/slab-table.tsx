import { tariff } from '@jodi/railway/bundled/fares';
import type { PassSlab } from '@jodi/railway/fares';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { formatRupees } from '../fare-phrases';

interface Props {
  marked: PassSlab | undefined;
}

/** The monthly price for every distance. */
export function SlabTable({ marked }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const firstColumn = useIsCramped() ? styles.ownLine : styles.distance;

  return (
    <View>
      <Row wrap aria-hidden style={styles.row}>
        <Text size="caption" color="muted" style={firstColumn}>
          {t('fares.distance')}
        </Text>
        <Text size="caption" color="muted" style={styles.price}>
          {t('fares.second')}
        </Text>
        <Text size="caption" color="muted" style={styles.price}>
          {t('fares.first')}
        </Text>
      </Row>
      {tariff.passSlabs.map((slab) => {
        const isMarked = slab === marked;
        const range = t('fares.km', { km: `${slab.kmMin}–${slab.kmMax}` });
        const second = formatRupees(slab.secondMonthly);
        const first = formatRupees(slab.firstMonthly);
        return (
          <Row
            key={slab.kmMin}
            wrap
            accessible
            role="group"
            aria-label={sentence(
              range,
              isMarked && t('fares.yourTrip'),
              `${t('fares.second')} ${second}`,
              `${t('fares.first')} ${first}`,
            )}
            style={[styles.row, isMarked && styles.marked]}
          >
            <Column style={firstColumn}>
              <Text bold={isMarked}>{range}</Text>
              {isMarked && (
                <Text bold size="caption" color="accent">
                  {t('fares.yourTrip')}
                </Text>
              )}
            </Column>
            <Text bold={isMarked} style={styles.price}>
              {second}
            </Text>
            <Text bold={isMarked} style={styles.price}>
              {first}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.block,
  },
  marked: { backgroundColor: colors.brandTint },
  distance: { flex: 4 },
  ownLine: { width: '100%' },
  price: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
