export { StatementsScreen as default } from '@/features/billing/statements/StatementsScreen';
