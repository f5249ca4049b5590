import { useLocalSearchParams } from 'expo-router';
import { WebhookScreen } from '@/features/partners/webhooks/WebhookScreen';

export default function WebhookRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WebhookScreen id={id} />;
}
