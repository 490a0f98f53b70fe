export { isServed, type SavedRoute } from './domain/saved-route';
export { SavedRouteEditor } from './presentation/editor/saved-route-editor';
export { SavedRouteName } from './presentation/saved-route-name';
export { StarButton } from './presentation/star-button';
export {
  useReadFailureNotice,
  useSavedRoutes,
} from './presentation/use-saved-routes';
