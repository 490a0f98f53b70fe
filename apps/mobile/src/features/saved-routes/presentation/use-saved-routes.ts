import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '@/core/i18n/locale';
import { useNotify, type Notice } from '@/core/notice/notice';
import { useServices } from '@/core/services';
import { storedRoutes } from '../data/stored-routes';
import { Refusal, type Edit } from '../domain/edits';
import { MOST_ROUTES, type SavedRoute } from '../domain/saved-route';

/** In the rider's order. Undefined until storage has answered. */
export function useSavedRoutes(): SavedRoute[] | undefined {
  return useStore(storedRoutes(useServices()).store);
}

/** Shows a notice with Retry if the saved routes could not be read at start. */
export function useReadFailureNotice(): void {
  const { loaded, update } = storedRoutes(useServices());
  const { t } = useLocale();
  const notify = useNotify();

  function showNotice(): void {
    const retryRead = (): void =>
      void update((routes) => routes).catch(showNotice);
    notify({
      message: t('saved.notRead'),
      action: { label: t('common.retry'), onPress: retryRead },
    });
  }

  const onReadFailure = useEffectEvent(showNotice);
  useEffect(() => {
    loaded.catch(() => onReadFailure());
  }, [loaded]);
}

/** Saves an edit, then gives the rider its notice or the reason why not. */
export function useEditRoutes(): (edit: Edit, done?: Notice) => void {
  const { update } = storedRoutes(useServices());
  const { t } = useLocale();
  const notify = useNotify();

  const explain = (error: unknown): string =>
    error instanceof Refusal
      ? t(`saved.${error.reason}`, { limit: MOST_ROUTES })
      : t('common.notSaved');

  return (edit, done) => {
    update(edit).then(
      () => done && notify(done),
      (error: unknown) => notify({ message: explain(error) }),
    );
  };
}
