import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AlertList, NotificationWarning, SilenceNotice, useOpenAlerts } from '@/features/alerts';
import { JobList, JobWorkspace, useColleagues } from '@/features/job';
import { useJobs, useLinks, useMember } from '@/sync';
import { Button, EmptyState, IconButton, Screen, TabStrip, useLayout, useTabParam } from '@/ui';
import { useDesk } from './attention-store';
import { AttentionRow } from './AttentionRow';
import { AwayNotice, HandOverButton } from './HandOver';

const TABS = ['all', 'mine', 'alerts'] as const;

export function AttentionScreen() {
  const { t } = useTranslation(['desk', 'requests', 'shell']);
  const { isWide } = useLayout();
  const member = useMember();
  const isOperator = member.role === 'operator';
  const hasColleagues = useColleagues().length > 0;
  const [tab] = useTabParam('view', TABS, 'all');
  useLinks(isOperator);

  const all = useDesk(({ rows }) => rows)?.map(({ job }) => job);
  const lists = { all, mine: all?.filter(({ ownerId }) => ownerId === member.id), alerts: [] };
  const jobs = { ...useJobs({ view: 'open' }), data: lists[tab] };
  const alerted = new Set(useOpenAlerts().data?.map(({ jobId }) => jobId));
  const HeaderButton = isWide ? Button : IconButton;

  return (
    <Screen
      layout="fill"
      title={t('title')}
      actions={
        !isOperator ? (
          <SilenceNotice />
        ) : (
          <>
            <HandOverButton />
            <HeaderButton
              icon={Plus}
              label={t('requests:new')}
              href="/requests/new"
              {...(isWide && { keyHint: 'N' })}
            />
          </>
        )
      }
    >
      <NotificationWarning bleeds />
      <AwayNotice />
      <JobWorkspace jobs={jobs}>
        <TabStrip
          value={tab}
          onChange={(view) => router.setParams({ view, job: undefined })}
          tabs={TABS.filter((name) => name !== 'mine' || hasColleagues).map((value) => ({
            value,
            label: t(`tab.${value}`),
            count: value === 'alerts' ? alerted.size : lists[value]?.length,
            countTone: value === 'alerts' ? 'accent' : 'danger',
          }))}
        />
        {tab === 'alerts' ? (
          <AlertList />
        ) : (
          <JobList
            key={tab}
            jobs={jobs}
            renderRow={(row) => <AttentionRow {...row} />}
            empty={
              <EmptyState
                icon={CircleCheck}
                title={t(tab === 'mine' ? 'calm.mine' : 'calm.title')}
                message={t('calm.message')}
                action={
                  <Button
                    label={t(isOperator ? 'calm.toRequests' : 'calm.toInbox')}
                    href={isOperator ? '/requests' : '/inbox/incoming'}
                  />
                }
              />
            }
          />
        )}
      </JobWorkspace>
    </Screen>
  );
}
