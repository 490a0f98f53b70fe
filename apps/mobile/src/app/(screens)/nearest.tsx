export { NearestStationScreen as default } from '@/features/nearest-station/presentation/nearest-station-screen';
