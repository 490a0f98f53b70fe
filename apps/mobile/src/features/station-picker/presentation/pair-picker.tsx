import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Note } from '@/core/components/note';
import { tick } from '@/core/haptics';
import { useLocale } from '@/core/i18n/locale';
import { space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import type { Draft } from '../domain/draft';
import { StationField } from './station-field';
import type { PairChoice } from './use-pair-choice';

interface Props {
  choice: PairChoice;
  /** Called when a station is picked, but not for a swap. */
  onPick?: () => void;
}

export function PairPicker({
  choice: { draft, change },
  onPick,
}: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();

  function pick(picked: Draft): void {
    onPick?.();
    change({ ...draft, ...picked });
  }

  function swap(): void {
    tick();
    change({ fromId: draft.toId, toId: draft.fromId });
  }

  return (
    <>
      <Card style={styles.card}>
        <Column grow>
          <StationField
            label={t('stations.from')}
            value={draft.fromId}
            onChange={(fromId) => pick({ fromId })}
          />
          <View style={styles.divider} />
          <StationField
            label={t('stations.to')}
            value={draft.toId}
            onChange={(toId) => pick({ toId })}
          />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          size={20}
          label={t('stations.swap')}
          style={styles.swap}
          onPress={swap}
        />
      </Card>
      {draft.fromId !== undefined && draft.fromId === draft.toId && (
        <Note isError text={t('stations.mustDiffer')} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
  swap: { backgroundColor: colors.raised },
}));
