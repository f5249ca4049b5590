import { STARTER_DATA_CREDITS } from '@taxi/domain/addresses/credits';
import { geocodeApi } from '@taxi/domain/api/geocode';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Banner, Button, copyAndSay, Fact, Section } from '@/ui';
import { IMPORT_MAP_COMMAND, useLacksMap } from './use-lacks-map';

export function DataCredits() {
  const { t } = useTranslation('addresses');
  const { data: imported } = useQuery({
    queryKey: ['address-credits'],
    queryFn: () => api(geocodeApi.credits),
  });
  const lacksMap = useLacksMap();
  return (
    <Section title={t('credits.title')}>
      {lacksMap && (
        <Banner
          message={t('noMap', { command: IMPORT_MAP_COMMAND })}
          action={<Button label={t('copyCommand')} onPress={() => copyAndSay(IMPORT_MAP_COMMAND)} />}
        />
      )}
      {STARTER_DATA_CREDITS.map(({ covers, source, licence, site }) => (
        <Fact key={covers} label={t(`credits.${covers}`)}>
          {`${source} (${site}), ${licence ?? t('credits.publicDomain')}`}
        </Fact>
      ))}
      {!!imported?.length && <Fact label={t('credits.imported')}>{imported.join('\n')}</Fact>}
    </Section>
  );
}
