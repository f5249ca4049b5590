export { ProvidersScreen as default } from '@/features/directory/ProvidersScreen';
