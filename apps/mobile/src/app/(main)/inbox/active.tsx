import { downloaded } from '@/shell/downloads';

const InboxTab = downloaded('office', 'InboxTab');

export default function ActiveRoute() {
  return <InboxTab stage="active" />;
}
