import { useState, type ReactNode } from 'react';
import { Dialog } from '@/core/components/dialog';
import { Text } from '@/core/components/text';
import { TextField } from '@/core/components/text-field';
import { useLocale } from '@/core/i18n/locale';
import { pairName } from '@/features/stations';
import { LONGEST_LABEL, type SavedRoute } from '../../domain/saved-route';

interface Props {
  route: SavedRoute;
  onRename: (label: string) => void;
  onClose: () => void;
}

export function RenameDialog({ route, onRename, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [label, setLabel] = useState(route.label);

  function keep(): void {
    onRename(label);
    onClose();
  }

  return (
    <Dialog
      title={t('saved.name')}
      confirm={{ label: t('saved.keepName'), onPress: keep }}
      onClose={onClose}
    >
      <Text size="detail" color="muted">
        {pairName(locale, route)}
      </Text>
      <TextField
        autoFocus
        label={t('saved.name')}
        maxLength={LONGEST_LABEL}
        enterKeyHint="done"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={keep}
      />
      <Text
        size="caption"
        color="muted"
      >{`${label.length} / ${LONGEST_LABEL}`}</Text>
    </Dialog>
  );
}
