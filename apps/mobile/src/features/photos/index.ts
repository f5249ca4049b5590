export { PhotoRecovery } from './add-photos';
export { PhotoButton } from './PhotoButton';
export { PhotoCountBadge } from './PhotoCountBadge';
export { Photos } from './Photos';
