export { CompletionFigures } from './CompletionFigures';
