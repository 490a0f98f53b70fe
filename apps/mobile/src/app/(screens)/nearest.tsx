export { NearestStationScreen as default } from '@/features/nearest-station';
