import { useLocalSearchParams } from 'expo-router';
import { IntegrationsScreen } from '@/features/partners/IntegrationsScreen';

export default function IntegrationsRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <IntegrationsScreen tab={tab} />;
}
