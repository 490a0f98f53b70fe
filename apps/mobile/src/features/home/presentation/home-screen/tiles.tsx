import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/core/components/card';
import { RoundIcon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { radius, space } from '@/core/theme/tokens';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { ExpressTimetableDialog } from '@/features/express-timetable';
import type { Destination } from '../destinations';

interface Props {
  destinations: Destination[];
  isLarge?: boolean;
}

export function Tiles({ destinations, isLarge }: Props): ReactNode {
  const { t } = useLocale();
  const width = useIsCramped() ? styles.whole : styles.half;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <View style={styles.grid}>
      {destinations.map(({ name, icon, color, href }) => (
        <Card
          key={name}
          look="outlined"
          style={[width, isLarge ? styles.large : styles.small]}
          onPress={() => (href ? router.push(href) : setIsAsking(true))}
        >
          <RoundIcon icon={icon} color={color} size={36} />
          <Text bold={isLarge} size={isLarge ? 'body' : 'detail'}>
            {t(`screens.${name}`)}
          </Text>
        </Card>
      ))}
      {isAsking && (
        <ExpressTimetableDialog onClose={() => setIsAsking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { width: '100%' },
  large: { gap: space.s },
  small: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius.control,
  },
});
