import { MINUTE } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useScrollProps } from '@/core/components/scroll-body';
import { countEarlier, movementKey } from '../domain/board';
import { MovementRow } from './movement-row';
import { useScrollPastHeader } from './use-scroll-past-header';
import type { Terminal } from './use-terminal';

interface Props {
  rows: TerminalMovement[];
  terminal: Terminal;
  whenEmpty: ReactElement;
  /** Scroll with the rows, where there is no room to fix them above. */
  controls?: ReactNode;
  opensAtNextTrain?: boolean;
}

// Whoever is watching a train must see it arrive or leave.
const STAYS_IN_SIGHT = 10 * MINUTE;

export function BoardList({
  rows,
  terminal: { feed, age },
  whenEmpty,
  controls,
  opensAtNextTrain,
}: Props): ReactNode {
  const { listProps, onHeaderLayout } = useScrollPastHeader<TerminalMovement>();
  const [openedAt] = useState(age.now);
  const earlier = opensAtNextTrain
    ? countEarlier(rows, Math.max(openedAt, age.now - STAYS_IN_SIGHT))
    : 0;

  return (
    <FlatList
      {...useScrollProps(feed.refresh)}
      {...listProps}
      data={rows.slice(earlier)}
      keyExtractor={movementKey}
      renderItem={({ item }) => <MovementRow movement={item} age={age} />}
      ListEmptyComponent={whenEmpty}
      ListHeaderComponent={
        <>
          {controls}
          <View onLayout={onHeaderLayout}>
            {rows.slice(0, earlier).map((row) => (
              <MovementRow key={movementKey(row)} movement={row} age={age} />
            ))}
          </View>
        </>
      }
    />
  );
}
