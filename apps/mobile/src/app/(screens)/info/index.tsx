export { InfoScreen as default } from '@/features/articles/presentation/info-screen/info-screen';
