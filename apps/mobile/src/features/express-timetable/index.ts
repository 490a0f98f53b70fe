export { ExpressTimetableDialog } from './presentation/express-timetable-dialog';
