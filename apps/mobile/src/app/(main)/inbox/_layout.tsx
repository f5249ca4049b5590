export { InboxLayout as default } from '@/features/inbox/InboxLayout';
