import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { space } from '@/core/theme/tokens';
import { pairName } from '@/features/stations';
import type { SavedRoute } from '../../domain/saved-route';
import { SavedRouteName } from '../saved-route-name';

interface Props {
  route: SavedRoute;
  isFirst: boolean;
  isLast: boolean;
  onMove: (step: -1 | 1) => void;
  onRename: () => void;
  onDelete: () => void;
}

export function EditableRoute({
  route,
  isFirst,
  isLast,
  onMove,
  onRename,
  onDelete,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const about = (verb: string): string =>
    sentence(verb, pairName(locale, route));

  return (
    <Card style={styles.card}>
      <SavedRouteName route={route} />
      <Row gap="none" style={styles.tools}>
        <IconButton
          icon={ArrowUp}
          size={20}
          label={about(t('saved.moveUp'))}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDown}
          size={20}
          label={about(t('saved.moveDown'))}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={Pencil}
          size={20}
          label={about(t('saved.rename'))}
          onPress={onRename}
        />
        <IconButton
          icon={Trash2}
          size={20}
          color="danger"
          label={about(t('saved.delete'))}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  tools: { alignSelf: 'flex-end', marginRight: -space.s },
});
