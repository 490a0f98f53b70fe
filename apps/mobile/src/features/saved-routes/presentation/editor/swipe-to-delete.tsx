import Trash2 from 'lucide-react-native/icons/trash-2';
import type {
  ComponentProps,
  ComponentType,
  PropsWithChildren,
  ReactNode,
} from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '@/core/components/icon';
import { radius, space, tint } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';

const SWIPE_DISTANCE = 160;

// The library's types leave out the two children that it needs.
const Swipeable: ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow>>
> = SwipeRow;

interface Props extends PropsWithChildren {
  onDelete: () => void;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Swipeable
      disableRightSwipe
      closeOnRowPress={false}
      rightOpenValue={-SWIPE_DISTANCE}
      onRowOpen={onDelete}
    >
      <View style={styles.behind}>
        <Icon icon={Trash2} color="danger" />
      </View>
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: space.xl,
    borderRadius: radius.card,
    backgroundColor: tint(colors.danger),
  },
}));
