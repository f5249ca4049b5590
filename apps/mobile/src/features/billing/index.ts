export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
export { CustomerChips } from './customers/CustomerChips';
export { usePhoneInPrices } from './use-phone-in-prices';
export { useChangesToAnswer } from './queries';
