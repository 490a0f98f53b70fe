import { minutesBetween } from '@jodi/railway/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDuration } from '@/core/i18n/time-phrases';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import type { Stop } from '../../domain/stops';
import { MARKER_SIZE } from './stop-row';

interface Props {
  from: Stop;
  to: Stop;
}

/** The dots between two stops and, on the way ahead, the minutes. */
export function Hop({ from, to }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const isAhead = from.progress === 'ahead' && to.progress === 'ahead';
  const minutes = minutesBetween(
    from.expected ?? from.scheduled,
    to.expected ?? to.scheduled,
  );

  return (
    <Row aria-hidden gap="m">
      <View style={styles.dots}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        {isAhead && <View style={styles.dot} />}
      </View>
      {isAhead && minutes > 0 && (
        <Text
          size="caption"
          color="muted"
        >{`+ ${formatDuration(t, minutes)}`}</Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: {
    width: MARKER_SIZE,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  dot: {
    width: 3,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
}));
