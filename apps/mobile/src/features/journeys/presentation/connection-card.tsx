import { changesOf, type Change, type Journey } from '@jodi/railway/journeys';
import type { Ride } from '@jodi/railway/runs';
import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactNode } from 'react';
import { Card } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatDuration } from '@/core/i18n/time-phrases';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { stationName } from '@/features/stations';

interface Props {
  journey: Journey;
  renderRide: (ride: Ride) => ReactNode;
}

/** A journey's trains, with each change between them. */
export function ConnectionCard({ journey, renderRide }: Props): ReactNode {
  const styles = useStyles();
  const changes = changesOf(journey);
  return (
    <Card look="outlined" style={styles.card}>
      {journey.rides.map((ride, index) => (
        <Fragment key={index}>
          {renderRide(ride)}
          {changes[index] && <ChangeLine {...changes[index]} />}
        </Fragment>
      ))}
    </Card>
  );
}

function ChangeLine({ stationId, waitMin, isTight }: Change): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const color = isTight ? 'late' : 'text';
  return (
    <Row style={[styles.change, isTight && styles.tight]}>
      <Icon icon={Footprints} size={18} color={color} />
      <Text size="detail" color={color}>
        {line(
          t('journeys.change', { station: stationName(locale, stationId) }),
          t('journeys.wait', { duration: formatDuration(t, waitMin) }),
          isTight && t('journeys.tight'),
        )}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 0,
  },
  change: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
  tight: { backgroundColor: colors.lateTint },
}));
