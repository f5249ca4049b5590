import { directoryApi } from '@taxi/domain/api/directory';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Banner, Text } from '@/ui';
import { useMay } from '../queries';
import type { TariffControl } from './tariff-form';

/** Without a base there are no km from it to charge. */
export function BaseWarning({ control }: { control: TariffControl }) {
  const { t } = useTranslation('billing');
  const needsBase = useWatch({ control, name: ['chargesFromBase', 'chargesBackToBase'] }).includes(true);
  const { data: profile } = useQuery({
    enabled: useMay(directoryApi.ownProfile) && needsBase,
    queryKey: ['links', 'profile'],
    queryFn: () => api(directoryApi.ownProfile),
  });
  if (!needsBase) return null;
  if (profile?.baseLat === null) return <Banner tone="warning" message={t('tariffs.noBase')} />;
  return (
    <Text variant="small" color="textMuted">
      {t('tariffs.baseHint')}
    </Text>
  );
}
