import { useMutation, useQuery } from '@tanstack/react-query';
import { onCallApi } from '@taxi/domain/api/on-call';
import { MAX_ON_CALL } from '@taxi/domain/escalation/waking';
import { useTranslation } from 'react-i18next';
import { api, useMe, useMembers } from '@/sync';
import { Banner, Column, QueryPart, Section, SwitchRow, toastError } from '@/ui';
import { refresh } from './queries';
import { Roster } from './Roster';

/** For any dispatcher, since the night shift changes hands with no admin about. */
export function OnCallSection() {
  const { t } = useTranslation(['texts', 'team']);
  const officePhone = useMe().organisation?.phone;
  const dispatchers = useMembers().data?.filter(({ active, role }) => active && role === 'dispatcher') ?? [];
  const onCall = useQuery({ queryKey: ['members', 'on call'], queryFn: () => api(onCallApi.get) });
  const change = useMutation({
    mutationFn: (memberIds: string[]) => api(onCallApi.set, { body: { memberIds } }),
    scope: { id: 'on call' },
    onSettled: () => refresh('members'),
    onError: toastError,
  });

  // Someone who works alone with one phone has nothing to choose.
  if (officePhone && dispatchers.length < 2 && !dispatchers[0]?.phone) return null;
  return (
    <Section
      title={t('onCall.title')}
      description={t(onCall.data?.hasGateway ? 'onCall.woken' : 'onCall.shown')}
    >
      <QueryPart query={onCall}>
        {({ memberIds }) => {
          const ids = change.isPending ? change.variables : memberIds;
          return (
            <Column gap="md">
              <Column>
                <Roster
                  items={dispatchers}
                  searchLabel={t('team:members.search')}
                  searchText={({ displayName, email, phone }) => `${displayName} ${email} ${phone}`}
                >
                  {({ id, displayName, phone }) => {
                    const turn = ids.indexOf(id) + 1;
                    return (
                      <SwitchRow
                        key={id}
                        title={displayName}
                        subtitle={
                          turn > 0 && ids.length > 1
                            ? t('onCall.turn', { phone, turn })
                            : phone || t('onCall.noPhone')
                        }
                        value={turn > 0}
                        disabled={turn === 0 && (!phone || ids.length >= MAX_ON_CALL)}
                        onChange={(isOn) =>
                          change.mutate(isOn ? [...ids, id] : ids.filter((other) => other !== id))
                        }
                      />
                    );
                  }}
                </Roster>
              </Column>
              {ids.length === 0 && (
                <Banner
                  tone={officePhone ? 'neutral' : 'warning'}
                  message={officePhone ? t('onCall.office', { phone: officePhone }) : t('onCall.nobody')}
                />
              )}
            </Column>
          );
        }}
      </QueryPart>
    </Section>
  );
}
