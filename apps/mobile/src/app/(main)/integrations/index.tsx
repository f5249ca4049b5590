export { IntegrationsScreen as default } from '@/features/partners/IntegrationsScreen';
