export { PhoneCheckScreen as default } from '@/features/phone-check/PhoneCheckScreen';
