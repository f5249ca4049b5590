export { AddressField } from './AddressField';
export { DataCredits } from './DataCredits';
export type { Place } from './SuggestionList';
export { useOfflineAddresses } from './use-offline-addresses';
