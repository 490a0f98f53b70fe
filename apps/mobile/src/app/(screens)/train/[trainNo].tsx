export { TrainScreen as default } from '@/features/trains/presentation/train-screen/train-screen';
