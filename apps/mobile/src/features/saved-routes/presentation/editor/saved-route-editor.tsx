import { useState, type ReactNode } from 'react';
import { Column } from '@/core/components/layout';
import { Note } from '@/core/components/note';
import { useLocale } from '@/core/i18n/locale';
import { add, move, remove, rename } from '../../domain/edits';
import type { SavedRoute } from '../../domain/saved-route';
import { useEditRoutes, useSavedRoutes } from '../use-saved-routes';
import { EditableRoute } from './editable-route';
import { RenameDialog } from './rename-dialog';
import { SwipeToDelete } from './swipe-to-delete';

/** The saved routes, each with the ways to reorder, rename and delete it. */
export function SavedRouteEditor(): ReactNode {
  const { t } = useLocale();
  const routes = useSavedRoutes();
  const edit = useEditRoutes();
  const [renaming, setRenaming] = useState<SavedRoute>();

  const discard = (route: SavedRoute): void =>
    edit(remove(route.id), {
      message: t('saved.deleted'),
      action: { label: t('saved.undo'), onPress: () => edit(add(route)) },
    });

  return (
    <Column gap="s">
      {routes?.length === 0 && <Note text={t('saved.empty')} />}
      {routes?.map((route, place) => (
        <SwipeToDelete key={route.id} onDelete={() => discard(route)}>
          <EditableRoute
            route={route}
            isFirst={place === 0}
            isLast={place === routes.length - 1}
            onMove={(step) => edit(move(route.id, step))}
            onRename={() => setRenaming(route)}
            onDelete={() => discard(route)}
          />
        </SwipeToDelete>
      ))}
      {renaming && (
        <RenameDialog
          route={renaming}
          onRename={(label) => edit(rename(renaming.id, label))}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </Column>
  );
}
