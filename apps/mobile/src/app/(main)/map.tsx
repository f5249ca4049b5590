export { LiveMapScreen as default } from '@/features/live-map/LiveMapScreen';
