import { formatServiceTime, parseServiceTime } from '@jodi/railway/time';
import type { ReactNode } from 'react';
import { textStyle } from '@/core/theme/text-style';
import { TOUCH_SIZE } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';
import type { TimeFieldProps } from './time-field';

export function TimeField({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactNode {
  const { fontFamily, fontSize } = textStyle('en', 'body', true);
  return (
    <input
      required
      type="time"
      aria-label={label}
      value={formatServiceTime(value)}
      style={{
        minHeight: TOUCH_SIZE,
        padding: 0,
        border: 0,
        background: 'none',
        color: useColors().text,
        colorScheme: 'light dark',
        fontFamily,
        fontSize,
      }}
      onChange={({ target }) => {
        // It is empty while the rider is half-way through typing.
        if (target.value) onChange(parseServiceTime(target.value));
      }}
    />
  );
}
