import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useLocale } from '@/core/i18n/locale';
import { radius } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { useReducedMotion } from '@/core/theme/use-reduced-motion';
import { SHADOW } from '../map-screen/floating';

interface Props {
  height: number;
  onClose: () => void;
  children: ReactNode;
}

/** Rises over the map without dimming it. A tap on the map closes it. */
export function Sheet({ height, onClose, children }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const isStill = useReducedMotion();
  const isFocused = useIsFocused();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);

  // It takes its height only as it opens, so a turned phone opens it again.
  useEffect(() => sheet.current?.open(), [height, isFocused]);

  // As a modal, it would stay on top of a screen that it had led to.
  if (!isFocused) return null;
  return (
    <RBSheet
      ref={sheet}
      draggable
      closeOnPressBack
      height={height}
      {...(isStill && { openDuration: 0, closeDuration: 0 })}
      customStyles={styles}
      customModalProps={{
        'aria-label': t('map.details'),
        supportedOrientations: ['portrait', 'landscape'],
      }}
      onClose={onClose}
    >
      {children}
    </RBSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  wrapper: { backgroundColor: 'transparent' },
  container: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: SHADOW,
  },
  draggableIcon: { backgroundColor: colors.outline },
}));
