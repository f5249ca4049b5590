import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui';

export function UnreadMark() {
  const { t } = useTranslation('attention');
  return (
    <View role="img" aria-label={t('unread_message')}>
      <Icon as={MessageSquareDot} size={16} color="text" />
    </View>
  );
}
