export { NeedsConnection } from './NeedsConnection';
export { NotSentScreen } from './NotSentScreen';
export { OfflineBar } from './OfflineBar';
