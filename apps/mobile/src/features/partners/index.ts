export { TrackingLinkButton } from './TrackingLinkButton';
export { RevokeLinksButton } from './RevokeLinksButton';
