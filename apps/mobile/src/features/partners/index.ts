export { TrackingLinkButton } from './TrackingLinkButton';
export { RevokeLinksButton } from './RevokeLinksButton';
export { ProviderLinkPanel } from './ProviderLinkPanel';
export { RevokeProviderLinkButton } from './RevokeProviderLinkButton';
export { ClaimCodeButton } from './ClaimCodeButton';
