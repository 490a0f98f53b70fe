import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { Credits } from '@/features/about';
import { streetMapProvider } from '../street-map/provider';
import { Floating } from './floating';

interface Props {
  onZoom: (factor: number) => void;
}

/** The zoom buttons, and the credits behind an ⓘ. */
export function MapTools({ onZoom }: Props): ReactNode {
  const { t } = useLocale();
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const company = streetMapProvider();
  return (
    <Column gap="s">
      <Floating>
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          onPress={() => onZoom(2)}
        />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / 2)}
        />
      </Floating>
      <Floating>
        <IconButton
          icon={Info}
          color="muted"
          label={t('map.about')}
          onPress={() => setIsAboutOpen(true)}
        />
      </Floating>
      {isAboutOpen && (
        <Dialog title={t('map.about')} onClose={() => setIsAboutOpen(false)}>
          <Text size="detail">{t('map.aboutTrains')}</Text>
          <Text size="detail">{t('map.aboutReach')}</Text>
          <Credits topic="network" />
          <Credits topic="timetable" />
          {company && (
            <Text size="caption" color="muted">
              {t('map.streetCredit', { company })}
            </Text>
          )}
        </Dialog>
      )}
    </Column>
  );
}
