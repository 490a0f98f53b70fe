import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '@/core/components/dialog';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { useOpenLink } from '@/core/navigation/use-open-link';

const HOSTNAME = 'enquiry.indianrail.gov.in';

interface Props {
  onClose: () => void;
}

/** Asks for confirmation, then opens the railway's site in the browser. */
export function ExpressTimetableDialog({ onClose }: Props): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  const [isConfirmed, setIsConfirmed] = useState(false);

  function openSite(): void {
    onClose();
    void openLink(`https://${HOSTNAME}/mntes/`);
  }

  // On iOS, a Modal that unmounts while it presents Safari stays and blocks all
  // touches, so the browser opens in `onDismiss`.
  function confirmOpen(): void {
    if (Platform.OS === 'ios') setIsConfirmed(true);
    else openSite();
  }

  return (
    <Dialog
      title={t('screens.express')}
      confirm={{ label: t('links.open'), onPress: confirmOpen }}
      visible={!isConfirmed}
      onDismiss={isConfirmed ? openSite : undefined}
      onClose={onClose}
    >
      <Text>{t('links.expressTimetable')}</Text>
      <Text bold size="detail">
        {HOSTNAME}
      </Text>
    </Dialog>
  );
}
