export { NeedsConnection } from './NeedsConnection';
export { NotSentScreen, NotSentSection } from './NotSentScreen';
export { OfflineBar } from './OfflineBar';
