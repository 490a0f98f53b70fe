import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { space, TOUCH_SIZE } from '@/core/theme/tokens';
import { useColors } from '@/core/theme/use-colors';
import type { WindowForm } from '../domain/window-form';
import { TimeField } from './time-field';

const ENDS = ['start', 'end'] as const;

interface Props {
  form: WindowForm;
  onTime: (change: Partial<Pick<WindowForm, 'start' | 'end'>>) => void;
  onNextDay: (endsNextDay: boolean) => void;
}

export function WindowFields({ form, onTime, onNextDay }: Props): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Row wrap spread>
        {ENDS.map((end) => (
          <Column key={end}>
            <Text size="detail" color="muted">
              {t(`timetable.${end}`)}
            </Text>
            <TimeField
              label={t(`timetable.${end}`)}
              value={form[end]}
              onChange={(minutes) => onTime({ [end]: minutes })}
            />
          </Column>
        ))}
        <Column>
          <Text size="detail" color="muted">
            {t('timetable.nextDay')}
          </Text>
          <Row style={styles.switch}>
            <Switch
              // The native Switch does not map `aria-label`.
              accessibilityLabel={t('timetable.nextDay')}
              value={form.endsNextDay}
              trackColor={{ true: colors.brand, false: colors.outline }}
              thumbColor="white"
              // react-native-web ignores `thumbColor` while the switch is on.
              {...{ activeThumbColor: 'white' }}
              onValueChange={onNextDay}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.m, paddingBottom: 0 },
  switch: { minHeight: TOUCH_SIZE },
});
