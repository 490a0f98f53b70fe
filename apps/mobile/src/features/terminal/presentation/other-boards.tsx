import type { TerminalCode } from '@jodi/railway/network';
import type { TerminalMovement } from '@jodi/railway/wire';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { Icon, RoundIcon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { usePreparedMatcher } from '@/core/use-prepared-matcher';
import { stationName } from '@/features/stations';
import { createTrainFinder } from '../domain/find-trains';
import { chooseBoard } from './board-choice';
import { getMissingDataReason } from './missing-data';
import { trainLine } from './movement-phrases';
import { useTerminal, type Terminal } from './use-terminal';

interface Props {
  code: TerminalCode;
  terminal: Terminal;
  query: string;
}

const OTHER_TERMINALS = {
  SC: ['HYB', 'KCG'],
  HYB: ['SC', 'KCG'],
  KCG: ['SC', 'HYB'],
} as const;

/** Looks on the other five boards for a train that this one lacks. */
export function OtherBoards({ code, terminal, query }: Props): ReactNode {
  const { t } = useLocale();
  const first = useTerminal(OTHER_TERMINALS[code][0]);
  const second = useTerminal(OTHER_TERMINALS[code][1]);
  const findTrains = useMemo(
    () => createTrainFinder([...terminal.rows, ...first.rows, ...second.rows]),
    [terminal.rows, first.rows, second.rows],
  );
  const preparedFinder = usePreparedMatcher(findTrains);
  // One pointer will do for today's run and tomorrow's.
  const found = new Map(
    preparedFinder?.(query).map((row) => [
      `${row.terminalCode} ${row.kind} ${row.trainNo}`,
      row,
    ]),
  );

  if (found.size === 0) {
    const isIndexing = preparedFinder !== findTrains;
    const reason = isIndexing
      ? 'looking'
      : getMissingDataReason([terminal, first, second]);
    return (
      <EmptyState
        icon={Search}
        message={t(`terminal.${reason ?? 'noMatch'}`)}
      />
    );
  }
  return (
    <Section title={t('terminal.elsewhere')}>
      {[...found].map(([key, row]) => (
        <Pointer key={key} movement={row} />
      ))}
    </Section>
  );
}

function Pointer({ movement }: { movement: TerminalMovement }): ReactNode {
  const locale = useLocale();
  const { terminalCode: code, kind } = movement;
  const name = locale.local(movement.trainName);
  const train = trainLine(locale, movement);
  const where = locale.t(
    kind === 'ARR' ? 'terminal.arrivesAt' : 'terminal.leavesFrom',
    {
      terminal: stationName(locale, code),
    },
  );

  return (
    <ListRow
      sentence={sentence(name, train, where)}
      leading={<RoundIcon icon={Signpost} color="blue" />}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => chooseBoard({ code, kind })}
    >
      <Text bold>{name}</Text>
      <Text size="detail" color="muted">
        {train}
      </Text>
      <Text bold size="detail" color="link">
        {where}
      </Text>
    </ListRow>
  );
}
