import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatServiceTime, type ServiceMinutes } from '@jodi/railway/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Tappable } from '@/core/components/tappable';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { TOUCH_SIZE } from '@/core/theme/tokens';

export interface TimeFieldProps {
  label: string;
  value: ServiceMinutes;
  onChange: (minutes: ServiceMinutes) => void;
}

/**
 * The system's picker. It gets a bare clock reading in the phone's own zone, on
 * a day when no clocks change, so that it shows the same time everywhere.
 */
export function TimeField({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactNode {
  const { t } = useLocale();
  const picker = {
    mode: 'time',
    value: new Date(2001, 0, 1, 0, value),
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(picked.getHours() * 60 + picked.getMinutes()),
  } as const;

  if (Platform.OS === 'ios') {
    // This locale counts 24 hours, as the railway does.
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale="en_GB"
        style={styles.field}
      />
    );
  }

  const open = (): void =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      positiveButton: { label: t('timetable.setTime') },
      negativeButton: { label: t('common.cancel') },
    });
  return (
    <Tappable
      aria-label={sentence(label, formatServiceTime(value))}
      onPress={open}
    >
      <Row style={styles.field}>
        <Text bold>{formatServiceTime(value)}</Text>
        <Icon icon={Clock} size={16} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ field: { minHeight: TOUCH_SIZE } });
