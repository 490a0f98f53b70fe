import { useStore } from 'zustand';
import { useLocale } from '@/core/i18n/locale';
import { useNotify } from '@/core/notice/notice';
import { useServices } from '@/core/services';
import { storedPreferences } from '../data/stored-preferences';
import { withDefaults, type Preferences } from '../domain/preferences';

export function usePreferences(): Preferences & { hasLoaded: boolean } {
  const services = useServices();
  const chosen = useStore(storedPreferences(services).store);
  return {
    ...withDefaults(chosen ?? {}, services.deviceLanguage),
    hasLoaded: chosen !== undefined,
  };
}

/** A change shows at once, and holds for this visit even if it cannot be saved. */
export function useChangePreferences(): (change: Partial<Preferences>) => void {
  const { store, update } = storedPreferences(useServices());
  const { t } = useLocale();
  const notify = useNotify();

  return (change) => {
    store.setState(change);
    // The in-memory state includes earlier changes whose write failed.
    const inMemory = store.getState();
    update((stored) => ({ ...stored, ...inMemory })).catch(() =>
      notify({ message: t('common.notSaved') }),
    );
  };
}
