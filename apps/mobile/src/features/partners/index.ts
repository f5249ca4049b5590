export { TrackingLinkButton } from './TrackingLinkButton';
export { RevokeLinksButton } from './RevokeLinksButton';
export { ProviderLinkPanel } from './ProviderLinkPanel';
