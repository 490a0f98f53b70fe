import { SECOND } from '@jodi/railway/time';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/button';
import { Row } from '../components/layout';
import { Text } from '../components/text';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { NotifyContext, type Notice } from './notice';

const SHOWN_FOR = 6 * SECOND;

/** Shows one notice at a time, over whichever screen is open. */
export function NoticeHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice>();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NotifyContext value={setNotice}>
      {children}
      <View role="status" style={[styles.dock, { bottom: bottom + space.l }]}>
        {notice && (
          <Row wrap spread style={styles.notice}>
            <Text size="detail" style={styles.message}>
              {notice.message}
            </Text>
            {notice.action && (
              <Button
                look="plain"
                label={notice.action.label}
                onPress={() => {
                  setNotice(undefined);
                  notice.action?.onPress();
                }}
              />
            )}
          </Row>
        )}
      </View>
    </NotifyContext>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    right: space.l,
    left: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: 480,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 24px #00000033',
  },
  message: { padding: space.l },
}));
