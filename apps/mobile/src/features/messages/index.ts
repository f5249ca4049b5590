export { ConversationBadges } from './ConversationBadges';
export { MessageButton } from './MessageButton';
export { Messages } from './Messages';
export { useConversations } from './queries';
export { UnreadNotices } from './UnreadNotices';
