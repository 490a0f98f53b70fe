import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDuration } from '@/core/i18n/time-phrases';
import { themedStyles } from '@/core/theme/use-colors';
import { stationName } from '@/features/stations';
import type { StationMark } from '../../domain/station-marks';

interface Props extends Pick<StationMark, 'stationId' | 'isMajor'> {
  /** How soon the rider can be there. */
  minutes: number | undefined;
}

export const StationLabel = memo(function StationLabel({
  stationId,
  isMajor,
  minutes,
}: Props): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text
        size="mapLabel"
        bold={isMajor}
        numberOfLines={1}
        style={styles.words}
      >
        {stationName(locale, stationId)}
      </Text>
      {minutes !== undefined && (
        <Text
          size="mapLabel"
          color="muted"
          numberOfLines={1}
          style={[styles.words, styles.minutes]}
        >
          {formatDuration(locale.t, minutes)}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  label: {
    alignItems: 'center',
    borderRadius: 6,
    backgroundColor: `${colors.land}B8`,
  },
  words: { paddingHorizontal: 2 },
  minutes: { marginTop: -1 },
}));
