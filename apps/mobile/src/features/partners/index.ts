export { TrackingLinkButton } from './TrackingLinkButton';
