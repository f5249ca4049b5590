export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
export { CustomerChips } from './customers/CustomerChips';
export { useCustomers, useTariffs } from './queries';
