import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { FixedBody, ScrollBody } from '@/core/components/scroll-body';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { radius, space } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import { useFocusOnArrival } from './focus';

export interface PageActions {
  onBack?: () => void;
  onClose: () => void;
}

interface Props extends PageActions {
  title: string;
  subtitle: ReactNode;
  children: ReactNode;
}

/** One page of the sheet or the side panel. */
export function Page({
  title,
  subtitle,
  onBack,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  // With large type, a header that stayed put would leave no room to scroll.
  const isCramped = useIsCramped();
  const start = useFocusOnArrival(title);

  const header = (
    <View
      ref={start}
      tabIndex={-1}
      style={[styles.header, !onBack && styles.indented]}
    >
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Column grow>
        <Text bold role="heading" size={isCramped ? 'detail' : 'title'}>
          {title}
        </Text>
        {subtitle}
      </Column>
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );

  return (
    <>
      {!isCramped && <FixedBody>{header}</FixedBody>}
      <ScrollBody>
        {isCramped && header}
        {children}
      </ScrollBody>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.s,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  indented: { paddingLeft: space.l },
}));
