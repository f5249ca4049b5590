import { useLocalSearchParams } from 'expo-router';
import { downloaded } from '@/shell/downloads';

const EditRequestScreen = downloaded('office', 'EditRequestScreen');

export default function EditRequestRoute() {
  return <EditRequestScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
