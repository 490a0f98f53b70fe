import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { themedStyles } from '../theme/use-colors';
import { Tappable } from './tappable';
import { Text } from './text';

interface Segment<Value> {
  value: Value;
  label: string;
  /** A quiet word above the label. */
  caption?: string;
  /** What a screen reader says, where the label is cut short. */
  spokenLabel?: string;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its labels instead of the available width. */
  isCompact?: boolean;
}

// iOS has no accessibility trait for `tab`, so VoiceOver would read plain text.
const SEGMENT_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** A choice of one among a few. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isCompact,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        return (
          <Tappable
            key={segment.value}
            role={SEGMENT_ROLE}
            aria-selected={isChosen}
            aria-label={segment.spokenLabel}
            style={[styles.segment, !isCompact && styles.stretched]}
            onPress={() => onChange(segment.value)}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              {segment.caption && (
                <Text centered size="caption" color="muted">
                  {segment.caption}
                </Text>
              )}
              <Text centered size="detail" bold={isChosen}>
                {segment.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  stretched: {
    // In Yoga, unlike CSS, this also expands a content-sized parent.
    flexGrow: 1,
    // Seven segments fit a 320 pt screen.
    minWidth: 40,
  },
  segment: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    padding: INSET,
    borderRadius: radius.control,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    // With more, the three terminals would not fit the narrowest phone.
    paddingHorizontal: 1,
    borderRadius: radius.control - INSET,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: '0 1px 3px #00000029' },
}));
