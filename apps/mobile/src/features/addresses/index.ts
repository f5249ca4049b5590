export { AddressField } from './AddressField';
export { AddressScrollView } from './AddressScrollView';
export { DataCredits } from './DataCredits';
export { PinnedAddressField } from './PinnedAddressField';
export type { Place } from './place';
export type { AddressListHandle } from './use-address-list';
export { useOfflineAddresses } from './use-offline-addresses';
export { useRoughPlace } from './use-address-search';
