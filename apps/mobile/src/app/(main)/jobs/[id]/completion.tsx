import { useLocalSearchParams } from 'expo-router';
import { CompletionScreen } from '@/features/completion/CompletionScreen';

export default function CompletionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompletionScreen key={id} jobId={id} />;
}
