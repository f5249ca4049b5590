export { CompletionFigures } from './CompletionFigures';
export { JobCharges } from './JobCharges';
