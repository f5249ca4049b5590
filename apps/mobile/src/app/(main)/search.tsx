import { useLocalSearchParams } from 'expo-router';
import type { SearchParams } from '@/features/search/filter';
import { SearchScreen } from '@/features/search/SearchScreen';

export default function SearchRoute() {
  return <SearchScreen {...useLocalSearchParams<SearchParams>()} />;
}
