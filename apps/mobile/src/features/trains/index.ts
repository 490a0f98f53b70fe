export { formatEmptyMessage } from './presentation/empty-message';
export { RideRow } from './presentation/ride-row';
export {
  direction,
  formatLiveStatus,
  runningDays,
  formatRunStatus,
  whereabouts,
} from './presentation/run-phrases';
export { StopTimeline } from './presentation/stop-timeline/stop-timeline';
export { TrainRow } from './presentation/train-row';
export { OldTimetableBanner, TrainsBanner } from './presentation/trains-banner';
export { useTrains, type Trains } from './presentation/use-trains';
