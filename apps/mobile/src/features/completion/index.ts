export { SignaturePad } from './SignaturePad';
export { useRouteSheet } from './use-route-sheet';
