export { NotFoundScreen as default } from '@/shell/fallbacks';
