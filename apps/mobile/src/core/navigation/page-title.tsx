import type { ReactNode } from 'react';

export interface PageTitleProps {
  title: string;
}

/** Names the browser's tab. A phone has none. */
export const PageTitle: (props: PageTitleProps) => ReactNode = () => null;
