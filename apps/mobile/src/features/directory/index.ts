export { ClosedNotice, OwnProfileSection } from './OwnProfileSection';
