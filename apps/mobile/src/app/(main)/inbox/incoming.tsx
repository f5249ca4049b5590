import { downloaded } from '@/shell/downloads';

const InboxTab = downloaded('office', 'InboxTab');

export default function IncomingRoute() {
  return <InboxTab stage="incoming" />;
}
