import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import { NotificationWarning } from '@/features/alerts';
import { AwayNotice, HandOverButton, LayoutSwitch } from '@/features/desk';
import { JobList, JobWorkspace, useColleagues } from '@/features/job';
import { useInstant } from '@/parts/use-instant';
import { useJobs, useMember } from '@/sync';
import { Button, EmptyState, Screen, TabStrip, useLayout, useTabParam } from '@/ui';

export function RequestsScreen() {
  const { t } = useTranslation(['requests', 'desk']);
  const { isPhone } = useLayout();
  const now = useInstant();
  const [tab, showTab] = useTabParam('view', ['all', 'open', 'mine'], 'all');
  const member = useMember();
  const hasColleagues = useColleagues().length > 0;
  const open = useJobs({ view: 'open' });
  const mine = { ...open, data: open.data?.filter(({ ownerId }) => ownerId === member.id) };
  const lists = { all: useJobs(), open, mine };
  const isEmpty = lists.all.data?.length === 0;
  const needsAttention = lists.open.data?.some((job) => urgencyOf(job, now));

  const newRequest = (
    <Button
      variant="primary"
      size={isPhone ? 'large' : 'regular'}
      icon={Plus}
      label={t('new')}
      keyHint="N"
      href="/requests/new"
    />
  );
  return (
    <Screen
      layout="fill"
      title={t('title')}
      actions={
        !isEmpty && (
          <>
            <HandOverButton />
            <LayoutSwitch to="table" />
            {!isPhone && newRequest}
          </>
        )
      }
      footer={isPhone && !isEmpty && newRequest}
    >
      <NotificationWarning bleeds />
      <AwayNotice />
      <JobWorkspace jobs={lists[tab]}>
        <TabStrip
          value={tab}
          onChange={showTab}
          tabs={[
            { value: 'all', label: t('tab.all') },
            {
              value: 'open',
              label: t('tab.open'),
              count: lists.open.data?.length,
              countTone: needsAttention ? 'danger' : 'neutral',
            },
            ...(hasColleagues
              ? [{ value: 'mine' as const, label: t('desk:tab.mine'), count: mine.data?.length }]
              : []),
          ]}
        />
        <JobList
          key={tab}
          setsLaterApart={tab !== 'all'}
          jobs={lists[tab]}
          empty={
            isEmpty ? (
              <EmptyState
                icon={ClipboardList}
                title={t('empty.title')}
                message={t('empty.message')}
                action={newRequest}
              />
            ) : (
              <EmptyState
                icon={ClipboardList}
                title={t(tab === 'mine' ? 'desk:owner.noneOpen' : 'noneOpen.title')}
                message={t(tab === 'mine' ? 'desk:owner.noneOpenAdvice' : 'noneOpen.message')}
              />
            )
          }
        />
      </JobWorkspace>
    </Screen>
  );
}
