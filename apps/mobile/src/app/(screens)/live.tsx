export { LiveStatusScreen as default } from '@/features/live-status/presentation/live-status-screen';
