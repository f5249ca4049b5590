import { STARTER_DATA_CREDITS } from '@taxi/domain/addresses/credits';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Fact, Section } from '@/ui';

export function DataCredits() {
  const { t } = useTranslation('addresses');
  const { data: imported } = useQuery({
    queryKey: ['address-credits'],
    queryFn: () => api(geocodeApi.credits),
  });
  return (
    <Section title={t('credits.title')}>
      {STARTER_DATA_CREDITS.map(({ covers, source, licence, site }) => (
        <Fact key={covers} label={t(`credits.${covers}`)}>
          {`${source} (${site}), ${licence ?? t('credits.publicDomain')}`}
        </Fact>
      ))}
      {!!imported?.length && <Fact label={t('credits.imported')}>{imported.join('\n')}</Fact>}
    </Section>
  );
}
