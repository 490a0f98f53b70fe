export { nextJourneys, outlookFor, type Outlook } from './domain/outlook';
export { plannerFor } from './domain/sensible-journeys';
export { ChangeOverBanner } from './presentation/change-over-banner';
export { ConnectionCard } from './presentation/connection-card';
