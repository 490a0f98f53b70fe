import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../navigation/back-button';
import { MenuButton } from '../navigation/menu-button';
import { PageTitle } from '../navigation/page-title';
import { COLUMN_WIDTH, space } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { useIsCramped } from '../theme/use-is-cramped';
import { Row } from './layout';
import { ProgressStrip } from './progress-strip';
import { Text } from './text';

interface Props {
  title: string;
  /** Makes it a detail of another screen, with Back in place of the menu. */
  parent?: Href;
  /** Shown at the header's right-hand end. */
  tools?: ReactNode;
  isLoading?: boolean;
  children: ReactNode;
}

// Below this width, a full-size title wraps beside the language toggle.
const FULL_TITLE_MIN_WIDTH = 375;

/** A header, and the room below it. */
export function Screen({
  title,
  parent,
  tools,
  isLoading,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { top, left, right } = useSafeAreaInsets();
  const titleSize =
    useWindowDimensions().width < FULL_TITLE_MIN_WIDTH ? 'body' : 'title';
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <PageTitle title={title} />
      <View>
        <Row wrap={isCramped} style={styles.header}>
          <Row gap="none" grow={!isCramped} style={styles.title}>
            {parent ? <BackButton parent={parent} /> : <MenuButton />}
            <Text bold role="heading" size={isCramped ? 'detail' : titleSize}>
              {title}
            </Text>
          </Row>
          {tools}
        </Row>
        {isLoading && <ProgressStrip />}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingVertical: space.s,
    paddingLeft: space.xs,
    paddingRight: space.l,
  },
  title: { flexGrow: 1 },
}));
