export { RoutesScreen as default } from '@/features/routes/presentation/routes-screen';
