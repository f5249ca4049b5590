import { useLocalSearchParams } from 'expo-router';
import { downloaded } from '@/shell/downloads';

const JobScreen = downloaded('member', 'JobScreen');

export default function JobRoute() {
  return <JobScreen jobId={useLocalSearchParams<{ id: string }>().id} />;
}
