import { InboxTab } from '@/features/inbox/InboxTab';

export default function IncomingRoute() {
  return <InboxTab stage="incoming" />;
}
