export { GoHome as default } from '@/shell/guards';
