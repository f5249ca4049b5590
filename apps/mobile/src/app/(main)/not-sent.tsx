export { NotSentScreen as default } from '@/features/offline';
