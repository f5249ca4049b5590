import { useLocalSearchParams } from 'expo-router';
import { downloaded } from '@/shell/downloads';

const NewRequestScreen = downloaded('office', 'NewRequestScreen');

export default function NewRequestRoute() {
  const { copy, returnTrip } = useLocalSearchParams<{ copy?: string; returnTrip?: string }>();
  return <NewRequestScreen key={`${copy} ${returnTrip}`} copy={copy} returnTrip={returnTrip} />;
}
