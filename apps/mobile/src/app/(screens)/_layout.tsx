export { CrashScreen as ErrorBoundary } from '@/features/shell/presentation/dead-ends';
export { ScreenStack as default } from '@/features/shell/presentation/screen-stack';
