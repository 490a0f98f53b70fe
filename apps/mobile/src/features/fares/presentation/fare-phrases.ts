import type { Quote } from '@jodi/railway/fares';
import type { Translate } from '@/core/i18n/locale';

export function formatRupees(amount: number): string {
  return `₹${amount}`;
}

export function formatDistance(
  t: Translate,
  { km, isApproximate }: Quote,
): string {
  return t(isApproximate ? 'fares.aboutKm' : 'fares.km', { km });
}
