export { TariffsScreen as default } from '@/features/billing/tariffs/TariffsScreen';
