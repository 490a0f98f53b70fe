import { MINUTE } from '@jodi/railway/time';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/core/components/button';
import { useScrollProps } from '@/core/components/scroll-body';
import { useLocale } from '@/core/i18n/locale';
import { themedStyles } from '@/core/theme/use-colors';
import { countEarlier, movementKey, type BoardRow } from '../domain/board';
import { MovementRow } from './movement-row';
import { useScrollPastHeader } from './use-scroll-past-header';
import type { Terminal } from './use-terminal';

interface Props {
  rows: BoardRow[];
  terminal: Terminal;
  whenEmpty: ReactElement;
  /** Scroll with the rows, where there is no room to fix them above. */
  controls?: ReactNode;
  opensAtNextTrain: boolean;
}

// A row stays visible this long after its time, so its status change is seen.
const PAST_ROW_VISIBLE_DURATION = 10 * MINUTE;

export function BoardList({
  rows,
  terminal: { feed, age },
  whenEmpty,
  controls,
  opensAtNextTrain,
}: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { listProps, onHeaderLayout } = useScrollPastHeader<BoardRow>();
  const [openedAt] = useState(age.now);
  const [isExpanded, setIsExpanded] = useState(false);

  const earlierCount =
    opensAtNextTrain && !isExpanded
      ? countEarlier(
          rows,
          Math.max(openedAt, age.now - PAST_ROW_VISIBLE_DURATION),
        )
      : 0;

  // Scrolling past the earlier rows would hide `controls`, so a button replaces them.
  const header = controls ? (
    <>
      {controls}
      {earlierCount > 0 && (
        <Button
          look="plain"
          label={t('terminal.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  ) : (
    <View onLayout={onHeaderLayout}>
      {rows.slice(0, earlierCount).map((row) => (
        <MovementRow key={movementKey(row)} movement={row} age={age} />
      ))}
    </View>
  );

  return (
    <FlatList
      {...useScrollProps(feed.refresh)}
      {...listProps}
      style={!controls && rows.length > 0 && styles.topBorder}
      data={rows.slice(earlierCount)}
      initialNumToRender={8}
      windowSize={5}
      keyExtractor={movementKey}
      renderItem={({ item }) => <MovementRow movement={item} age={age} />}
      ListEmptyComponent={whenEmpty}
      ListHeaderComponent={header}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  topBorder: { borderTopWidth: 1, borderColor: colors.hairline },
}));
