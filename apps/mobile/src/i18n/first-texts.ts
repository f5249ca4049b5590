export { catalogues as firstTexts } from './catalogues';
