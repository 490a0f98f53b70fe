import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDuration } from '@/core/i18n/time-phrases';
import { space } from '@/core/theme/tokens';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { stationName } from '@/features/stations';
import { REACH_BANDS } from '../../domain/reach';
import { BandTag } from '../marks/band-tag';
import { Floating } from './floating';
import type { Selection } from './use-selection';

interface Props {
  selection: Selection;
}

/** What the colours mean and, once the sheet is closed, the way back to it. */
export function ReachLegend({ selection }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isCramped = useIsCramped();
  const { stationId, reach } = selection.highlight;
  if (!stationId || !reach) return null;

  const station = stationName(locale, stationId);
  const bands = REACH_BANDS.map((band) => formatDuration(t, band)).join(', ');

  return (
    <Floating style={styles.legend}>
      <Row gap="none">
        <Text bold size="caption" style={styles.title}>
          {isCramped ? t('map.leavingNow') : t('map.reachFrom', { station })}
        </Text>
        {!selection.hasDetails && (
          <>
            <IconButton
              icon={TrainFront}
              size={20}
              color="accent"
              label={t('map.trainsFrom', { station })}
              onPress={() => selection.choose({ stationId })}
            />
            <IconButton
              icon={X}
              size={20}
              color="muted"
              label={t('map.clearReach')}
              onPress={selection.clear}
            />
          </>
        )}
      </Row>
      <Row
        wrap
        accessible
        role="img"
        aria-label={t('map.reachBands', { bands })}
        style={styles.bands}
      >
        {[...REACH_BANDS, undefined].map((band) => (
          <BandTag
            key={band ?? 'later'}
            band={band}
            text={band ? formatDuration(t, band) : t('map.later')}
            style={styles.band}
          />
        ))}
      </Row>
    </Floating>
  );
}

const INSET = 6;

const styles = StyleSheet.create({
  legend: {
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: INSET,
    paddingBottom: INSET,
  },
  title: { flex: 1, padding: INSET },
  bands: { columnGap: 2, rowGap: 2, borderRadius: space.s, overflow: 'hidden' },
  band: { flexGrow: 1, padding: 3 },
});
