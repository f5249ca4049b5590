export { AccountsScreen as default } from '@/features/billing/AccountsScreen';
