export { MyMonthScreen as default } from '@/features/billing/drivers/DriversScreen';
