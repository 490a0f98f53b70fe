import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '@/core/components/text';
import { useColors } from '@/core/theme/use-colors';
import type { ReachBand } from '../../domain/reach';
import { bandColor } from './colors';

interface Props extends Pick<TextProps, 'style'> {
  band: ReachBand | undefined;
  text: string;
}

/** A travel time on its band's colour. */
export function BandTag({ band, text, style }: Props): ReactNode {
  const backgroundColor = useColors()[bandColor(band)];
  return (
    <Text
      bold
      centered
      size="caption"
      color="onReach"
      style={[{ backgroundColor }, style]}
    >
      {text}
    </Text>
  );
}
