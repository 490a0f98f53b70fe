export { NotFoundScreen as default } from '@/features/shell/presentation/dead-ends';
