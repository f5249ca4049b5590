export { storage } from '@taxi/client/storage/browser';
