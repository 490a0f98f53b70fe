import { TERMINAL_CODES } from '@jodi/railway/network';
import type { ReactNode } from 'react';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useLocale } from '@/core/i18n/locale';
import { stationName } from '@/features/stations';
import type { BoardChoice } from '../domain/board';
import { chooseBoard } from './board-choice';

const KINDS = ['ARR', 'DEP'] as const;

export function BoardTabs(choice: BoardChoice): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      <SegmentedControl
        label={t('terminal.terminal')}
        segments={TERMINAL_CODES.map((code) => ({
          value: code,
          label: stationName(locale, code),
        }))}
        value={choice.code}
        onChange={(code) => chooseBoard({ ...choice, code })}
      />
      <SegmentedControl
        label={t('terminal.kind')}
        segments={KINDS.map((kind) => ({
          value: kind,
          label: t(`terminal.${kind}`),
        }))}
        value={choice.kind}
        onChange={(kind) => chooseBoard({ ...choice, kind })}
      />
    </>
  );
}
