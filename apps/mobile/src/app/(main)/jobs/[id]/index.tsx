import { useLocalSearchParams } from 'expo-router';
import { JobScreen } from '@/features/job/JobScreen';

export default function JobRoute() {
  return <JobScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
