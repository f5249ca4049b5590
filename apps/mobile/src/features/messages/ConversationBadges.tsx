import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui';
import { useConversations } from './queries';

export function ConversationBadges({ jobId }: { jobId: string }) {
  const { t } = useTranslation('messages');
  const conversation = useConversations((all) => all.find((other) => other.jobId === jobId));
  if (!conversation) return null;
  const { unread, complaintSince } = conversation;
  return (
    <>
      {unread > 0 && <Badge tone="accent" icon={MessageSquare} label={t('unread', { count: unread })} />}
      {complaintSince && <Badge tone="warning" icon={Flag} label={t('complaint.isOpen')} />}
    </>
  );
}
