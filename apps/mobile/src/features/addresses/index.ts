export { AddressField } from './AddressField';
export { AddressScrollView } from './AddressScrollView';
export { DataCredits } from './DataCredits';
export type { Place } from './SuggestionList';
export { useOfflineAddresses } from './use-offline-addresses';
export { useRoughPlace } from './use-address-search';
