import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  type ModalProps,
} from 'react-native';
import { useLocale } from '../i18n/locale';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { Button, type Action } from './button';
import { Row } from './layout';
import { Text } from './text';

interface Props extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  title: string;
  children: ReactNode;
  /** Without one, the dialog only tells something. */
  confirm?: Action;
  onClose: () => void;
}

/** A question over the screen. React Native's `Alert` is silent on the web. */
export function Dialog({
  title,
  children,
  confirm,
  onClose,
  ...modalProps
}: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Modal
      {...modalProps}
      transparent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text bold role="heading" aria-level={2} size="title">
            {title}
          </Text>
          {children}
          <Row wrap style={styles.actions}>
            <Button
              look="plain"
              label={t(confirm ? 'common.cancel' : 'common.close')}
              onPress={onClose}
            />
            {confirm && <Button look="filled" {...confirm} />}
          </Row>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  content: { gap: space.m, padding: space.xl },
  actions: { justifyContent: 'flex-end', marginTop: space.xs },
}));
