import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenLink } from '@/core/navigation/use-open-link';

interface Props {
  url: string;
  children: ReactNode;
}

/** A real anchor on the web, so that the keyboard can follow it. */
export function ArticleLink({ url, children }: Props): ReactNode {
  const openLink = useOpenLink();
  return (
    <Link
      href={url}
      onPress={(event) => {
        event.preventDefault();
        void openLink(url);
      }}
    >
      {children}
    </Link>
  );
}
