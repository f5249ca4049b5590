import { downloaded } from '@/shell/downloads';

const InboxTab = downloaded('office', 'InboxTab');

export default function DoneRoute() {
  return <InboxTab stage="done" />;
}
