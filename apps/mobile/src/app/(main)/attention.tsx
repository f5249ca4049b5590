export { AttentionScreen as default } from '@/features/desk/AttentionScreen';
