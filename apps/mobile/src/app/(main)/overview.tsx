export { OverviewScreen as default } from '@/features/billing/overview/OverviewScreen';
