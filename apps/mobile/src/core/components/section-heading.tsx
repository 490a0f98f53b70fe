import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  /** Shown at the other end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: Props): ReactNode {
  return (
    <Row wrap spread style={styles.heading}>
      <Text bold role="heading" aria-level={2} size="detail" color="muted">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignContent: 'center',
    minHeight: space.xxl,
    marginTop: space.xs,
    paddingLeft: 2,
  },
});
