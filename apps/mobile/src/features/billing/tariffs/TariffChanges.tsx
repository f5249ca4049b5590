import { tariffsApi } from '@taxi/domain/api/billing';
import type { TariffChange } from '@taxi/domain/billing/agreement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '@/i18n/use-calendar';
import { SearchedList } from '@/parts/SearchedList';
import { api, useMember } from '@/sync';
import { Badge, Button, ListRow, MainButton, Section, Sheet, Text, toast, toastError } from '@/ui';
import { useBillingChange, useMay, useTariffChanges } from '../queries';
import { TariffDifferences } from './TariffFacts';

function ChangeSheet({
  change,
  title,
  onClose,
}: {
  change: TariffChange;
  title: string;
  onClose: () => void;
}) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const answer = useBillingChange((verb: 'accept' | 'decline') =>
    api(tariffsApi[verb], { params: { id: change.tariffId } }),
  );
  const button = (verb: 'accept' | 'decline') => ({
    label: t(`agreed.${verb}`),
    loading: answer.isPending && answer.variables === verb,
    onPress: () =>
      answer.mutate(verb, {
        onSuccess: () => toast.success(t(`agreed.done.${verb}`)),
        onError: toastError,
        onSettled: onClose,
      }),
  });
  const footer = useMay(tariffsApi.accept) && (
    <>
      {!change.declined && <Button {...button('decline')} />}
      <MainButton {...button('accept')} />
    </>
  );
  return (
    <Sheet
      title={title}
      subtitle={t('agreed.from', { date: calendar.day(change.startsOn) })}
      footer={footer}
      onClose={onClose}
    >
      <TariffDifferences from={change.agreedTerms} to={change.terms} />
      <Text variant="small" color="textMuted">
        {t('agreed.jobsKeep')}
      </Text>
    </Sheet>
  );
}

/** New prices that the company has not accepted. It finds those that it declined under their provider. */
export function TariffChanges({ providerOrgId }: { providerOrgId?: string }) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const side = sideOf(useMember());
  const [opened, setOpened] = useState<TariffChange | null>(null);
  const changes = (useTariffChanges().data ?? []).filter((change) =>
    providerOrgId ? change.providerOrgId === providerOrgId : side === 'provider' || !change.declined,
  );
  const nameOf = (change: TariffChange) =>
    side === 'provider' ? change.assistanceName : change.providerName;

  return (
    <>
      {changes.length > 0 && (
        <Section title={t('agreed.changes')} description={t(`agreed.changesHint.${side}`)}>
          <SearchedList items={changes} searchLabel={t('agreed.findChange')} searchText={nameOf}>
            {(shown) =>
              shown.map((change) => (
                <ListRow
                  key={change.tariffId + change.assistanceOrgId}
                  title={nameOf(change)}
                  subtitle={t('agreed.from', { date: calendar.day(change.startsOn) })}
                  trailing={
                    <Badge
                      tone={change.declined ? 'danger' : 'warning'}
                      label={t(change.declined ? 'agreed.declined' : 'agreed.waiting')}
                    />
                  }
                  onPress={() => setOpened(change)}
                />
              ))
            }
          </SearchedList>
        </Section>
      )}
      {opened && <ChangeSheet change={opened} title={nameOf(opened)} onClose={() => setOpened(null)} />}
    </>
  );
}
