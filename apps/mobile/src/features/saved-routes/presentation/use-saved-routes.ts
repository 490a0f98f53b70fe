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
