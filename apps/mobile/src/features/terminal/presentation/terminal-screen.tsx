import { useMemo, useState, type ReactNode } from 'react';
import { Column } from '@/core/components/layout';
import { Note } from '@/core/components/note';
import { Screen } from '@/core/components/screen';
import { FixedBody } from '@/core/components/scroll-body';
import { SearchField } from '@/core/components/search-field';
import { SectionHeading } from '@/core/components/section-heading';
import { FeedBanner } from '@/core/feed/feed-banner';
import { FeedStamp } from '@/core/feed/feed-stamp';
import { useLocale } from '@/core/i18n/locale';
import { usePreparedMatcher } from '@/core/use-prepared-matcher';
import { LanguageToggle } from '@/features/preferences';
import { createTrainFinder } from '../domain/find-trains';
import { useBoardChoice } from './board-choice';
import { BoardList } from './board-list';
import { BoardTabs } from './board-tabs';
import { EmptyBoard } from './empty-board';
import { useIsTight } from './use-is-tight';
import { useTerminal } from './use-terminal';

export function TerminalScreen(): ReactNode {
  const { t } = useLocale();
  const choice = useBoardChoice();
  const terminal = useTerminal(choice.code);
  const { feed, age, rows } = terminal;
  const [text, setText] = useState('');
  const findTrains = useMemo(
    () => createTrainFinder(rows.filter(({ kind }) => kind === choice.kind)),
    [rows, choice.kind],
  );
  // Only the first search waits for its index, so a poll never blanks the results.
  const canSearch =
    usePreparedMatcher(text ? findTrains : undefined) !== undefined;
  const query = canSearch ? text : '';
  const found = findTrains(query);
  const isTight = useIsTight();

  const controls = (
    <>
      <Column gap="s">
        <BoardTabs {...choice} />
        <SearchField
          label={t('terminal.search')}
          value={text}
          onChangeText={setText}
          onFocus={() => void findTrains.prepare()}
        />
        <FeedBanner feed={feed} now={age.now} />
        {age.freshness === 'expired' && found.length > 0 && (
          <Note text={t('terminal.expired')} />
        )}
      </Column>
      {found.length > 0 && (
        <SectionHeading title={t('terminal.platforms')}>
          <FeedStamp feed={feed} now={age.now} />
        </SectionHeading>
      )}
    </>
  );
  const list = {
    rows: found,
    opensAtNextTrain: !query,
    terminal,
    whenEmpty: (
      <EmptyBoard code={choice.code} terminal={terminal} query={query} />
    ),
  };

  return (
    <Screen
      title={t('screens.terminal')}
      tools={<LanguageToggle />}
      isLoading={feed.isFetching}
    >
      {isTight ? (
        <BoardList {...list} controls={controls} />
      ) : (
        <>
          <FixedBody>
            <Column>{controls}</Column>
          </FixedBody>
          <BoardList
            key={`${choice.code} ${choice.kind} ${query && 'search'}`}
            {...list}
          />
        </>
      )}
    </Screen>
  );
}
