export { LanguageToggle } from './presentation/language-toggle';
export { PreferredLocale } from './presentation/preferred-locale';
export {
  useChangePreferences,
  usePreferences,
} from './presentation/use-preferences';
