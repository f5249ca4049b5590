import { useLocalSearchParams } from 'expo-router';
import { NewRequestScreen } from '@/features/requests/NewRequestScreen';

export default function NewRequestRoute() {
  const { copy, returnTrip } = useLocalSearchParams<{ copy?: string; returnTrip?: string }>();
  return <NewRequestScreen key={`${copy} ${returnTrip}`} copy={copy} returnTrip={returnTrip} />;
}
