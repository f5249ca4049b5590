import { useLocalSearchParams } from 'expo-router';
import { EditRequestScreen } from '@/features/requests/EditRequestScreen';

export default function EditRequestRoute() {
  return <EditRequestScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
