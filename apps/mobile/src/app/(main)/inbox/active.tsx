import { InboxTab } from '@/features/inbox/InboxTab';

export default function ActiveRoute() {
  return <InboxTab stage="active" />;
}
