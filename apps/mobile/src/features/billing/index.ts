export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
export { OfficeSlips } from './customers/OfficeSlips';
export { CustomerChips } from './customers/CustomerChips';
export { useChangesToAnswer } from './queries';
