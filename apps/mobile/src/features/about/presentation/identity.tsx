import { network } from '@jodi/railway/bundled/network';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { formatDate } from '@/core/i18n/time-phrases';
import { space } from '@/core/theme/tokens';
import logo from '../../../../assets/logo.png';
import app from '../../../../package.json' with { type: 'json' };

export function Identity(): ReactNode {
  const { t } = useLocale();
  return (
    <Column style={styles.identity}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <Text bold centered size="headline">
        {t('common.appName')}
      </Text>
      <Text centered size="detail" color="muted">
        {t('about.version', { version: app.version })}
      </Text>
      <Text centered size="detail" color="muted">
        {t('about.timetable', { date: formatDate(t, network.meta.validFrom) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.m },
  logo: { width: 84, height: 84, marginBottom: space.m },
});
