import { useQuery } from '@tanstack/react-query';
import { photosApi } from '@taxi/domain/api/photos';
import { MINUTE } from '@taxi/domain/common/time';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { allPages } from '@/sync';
import { Badge } from '@/ui';

async function countsOf(month: string) {
  const counts = await allPages(photosApi.counts, { month });
  return new Map(counts.map(({ jobId, photos }) => [jobId, photos]));
}

/** One request serves every job of the month. */
export function PhotoCountBadge({ jobId, month }: { jobId: string; month: string }) {
  const { t } = useTranslation('photos');
  const { data: count } = useQuery({
    queryKey: ['photo-counts', month],
    queryFn: () => countsOf(month),
    select: (counts) => counts.get(jobId),
    staleTime: MINUTE,
  });
  return count ? <Badge icon={Camera} label={t('count', { count })} /> : null;
}
