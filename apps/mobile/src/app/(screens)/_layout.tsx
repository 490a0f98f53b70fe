export { CrashScreen as ErrorBoundary } from '@/features/shell/presentation/dead-ends';
export { LoadingScreen as SuspenseFallback } from '@/features/shell/presentation/loading-screen';
export { ScreenStack as default } from '@/features/shell/presentation/screen-stack';
