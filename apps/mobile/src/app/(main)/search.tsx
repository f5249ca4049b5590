import { useLocalSearchParams } from 'expo-router';
import type { SearchParams } from '@/features/search/filter';
import { downloaded } from '@/shell/downloads';

const SearchScreen = downloaded('office', 'SearchScreen');

export default function SearchRoute() {
  return <SearchScreen {...useLocalSearchParams<SearchParams>()} />;
}
