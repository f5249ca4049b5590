export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
export { ChangeCustomer } from './customers/ChangeCustomer';
export { CustomerChips } from './customers/CustomerChips';
export { useChangesToAnswer } from './queries';
