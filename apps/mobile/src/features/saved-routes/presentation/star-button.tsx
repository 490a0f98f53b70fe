import type { StationPair } from '@jodi/railway/network';
import { formatIso } from '@jodi/railway/time';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import uuid from 'react-native-uuid';
import { correctedClock } from '@/core/clock/corrected-clock';
import { IconButton } from '@/core/components/icon-button';
import { tick } from '@/core/haptics';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { useServices } from '@/core/services';
import { radius } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { add } from '../domain/edits';
import { includesPair, MOST_ROUTES } from '../domain/saved-route';
import { useEditRoutes, useSavedRoutes } from './use-saved-routes';

interface Props {
  pair: StationPair | undefined;
}

export function StarButton({ pair }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const clock = correctedClock(useServices());
  const routes = useSavedRoutes() ?? [];
  const edit = useEditRoutes();
  const isSaved = pair !== undefined && includesPair(routes, pair);

  function save(stations: StationPair): void {
    tick();
    const createdAt = formatIso(clock.now());
    edit(
      add({
        ...stations,
        id: uuid.v4(),
        label: '',
        order: MOST_ROUTES,
        createdAt,
      }),
      { message: t('saved.done') },
    );
  }

  return (
    <IconButton
      icon={Star}
      color={isSaved ? 'late' : 'text'}
      fill={isSaved ? 'highlight' : undefined}
      label={sentence(t('saved.save'), isSaved && t('saved.done'))}
      disabled={!pair}
      style={styles.star}
      onPress={pair && (() => save(pair))}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  star: {
    alignSelf: 'stretch',
    width: 56,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
