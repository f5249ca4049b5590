import { useLocalSearchParams } from 'expo-router';
import { downloaded } from '@/shell/downloads';

const CompletionScreen = downloaded('member', 'CompletionScreen');

export default function CompletionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CompletionScreen key={id} jobId={id} />;
}
