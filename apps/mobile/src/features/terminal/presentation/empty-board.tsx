import type { TerminalCode } from '@jodi/railway/network';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '@/core/components/empty-state';
import { useLocale } from '@/core/i18n/locale';
import { OtherBoards } from './other-boards';
import type { Terminal } from './use-terminal';

interface Props {
  code: TerminalCode;
  terminal: Terminal;
  query: string;
}

/** Only a recent answer can show that there are no trains. */
function whyEmpty({ feed, age }: Terminal): 'none' | 'unknown' | 'looking' {
  if (feed.snapshot && age.freshness !== 'expired') return 'none';
  return feed.trouble ? 'unknown' : 'looking';
}

export function EmptyBoard({ code, terminal, query }: Props): ReactNode {
  const { t } = useLocale();
  return query.trim() && terminal.rows.length > 0 ? (
    <OtherBoards code={code} rowsHere={terminal.rows} query={query} />
  ) : (
    <EmptyState icon={Signpost} message={t(`terminal.${whyEmpty(terminal)}`)} />
  );
}
