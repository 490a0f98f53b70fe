import type { TerminalCode } from '@jodi/railway/network';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { useLocale } from '@/core/i18n/locale';
import { getMissingDataReason } from './missing-data';
import { OtherBoards } from './other-boards';
import type { Terminal } from './use-terminal';

interface Props {
  code: TerminalCode;
  terminal: Terminal;
  query: string;
}

export function EmptyBoard({ code, terminal, query }: Props): ReactNode {
  const { t } = useLocale();
  return query.trim() && terminal.rows.length > 0 ? (
    <OtherBoards code={code} terminal={terminal} query={query} />
  ) : (
    <EmptyState
      icon={Signpost}
      message={t(`terminal.${getMissingDataReason([terminal]) ?? 'none'}`)}
    />
  );
}
