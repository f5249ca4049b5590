import { InboxTab } from '@/features/inbox/InboxTab';

export default function DoneRoute() {
  return <InboxTab stage="done" />;
}
