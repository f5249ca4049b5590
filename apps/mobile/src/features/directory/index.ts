export { ClosedNotice } from './OwnProfileSection';
