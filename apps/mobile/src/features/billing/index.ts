export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
export { CustomerChips } from './customers/CustomerChips';
export { useChangesToAnswer } from './queries';
