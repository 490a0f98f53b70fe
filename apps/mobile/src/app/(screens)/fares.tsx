export { FaresScreen as default } from '@/features/fares/presentation/fares-screen/fares-screen';
