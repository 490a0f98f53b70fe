import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from './section-heading';

interface Props {
  title: string;
  /** Shown at the other end of the heading's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <View role="region" aria-label={title}>
      <SectionHeading title={title}>{aside}</SectionHeading>
      {children}
    </View>
  );
}
