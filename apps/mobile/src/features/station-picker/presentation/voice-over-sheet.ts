import { network } from '@jodi/railway/bundled/network';
import type { StationId } from '@jodi/railway/network';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';
import type { Locale } from '@/core/i18n/locale';

export async function isVoiceOverOn(): Promise<boolean> {
  return (
    Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())
  );
}

/** The system's list, since VoiceOver takes the whole dropdown for one button. */
export function showStationSheet(
  { t, local }: Locale,
  title: string,
  onChange: (id: StationId) => void,
): void {
  const names = network.stations.map((station) => local(station.names));
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...names, t('common.cancel')],
      cancelButtonIndex: names.length,
    },
    (index) => {
      const station = network.stations[index];
      if (station) onChange(station.id);
    },
  );
}
