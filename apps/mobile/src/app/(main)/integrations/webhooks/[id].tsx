import { useLocalSearchParams } from 'expo-router';
import { downloaded } from '@/shell/downloads';

const WebhookScreen = downloaded('office', 'WebhookScreen');

export default function WebhookRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WebhookScreen id={id} />;
}
