export { TableScreen as default } from '@/features/desk/table/TableScreen';
