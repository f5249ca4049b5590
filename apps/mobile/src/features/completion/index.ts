export { Signature } from './Signature';
export { useRouteSheet } from './use-route-sheet';
