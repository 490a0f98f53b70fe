import type { ReactNode } from 'react';
import { Dialog } from '@/core/components/dialog';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { useOpenLink } from '@/core/navigation/use-open-link';

const SITE = 'enquiry.indianrail.gov.in';

interface Props {
  onClose: () => void;
}

/** Names the railway's site, and asks before sending the rider there. */
export function ExpressTimetableDialog({ onClose }: Props): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();

  // iOS presents the browser from this dialog, so closing first would shut it.
  const open = (): void =>
    void openLink(`https://${SITE}/mntes/`).then(onClose);

  return (
    <Dialog
      title={t('screens.express')}
      confirm={{ label: t('links.open'), onPress: open }}
      onClose={onClose}
    >
      <Text>{t('links.expressTimetable')}</Text>
      <Text bold size="detail">
        {SITE}
      </Text>
    </Dialog>
  );
}
