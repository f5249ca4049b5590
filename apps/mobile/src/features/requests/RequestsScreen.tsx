import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import { NotificationWarning } from '@/features/alerts';
import { JobList } from '@/features/job';
import { JobWorkspace } from '@/features/job';
import { useInstant } from '@/parts/use-instant';
import { useJobs } from '@/sync';
import { Button, EmptyState, Screen, TabStrip, useLayout, useTabParam } from '@/ui';

export function RequestsScreen() {
  const { t } = useTranslation('requests');
  const { isPhone } = useLayout();
  const now = useInstant();
  const [tab, showTab] = useTabParam('view', ['all', 'open'], 'all');
  const lists = { all: useJobs(), open: useJobs({ view: 'open' }) };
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
      actions={!isPhone && !isEmpty && newRequest}
      footer={isPhone && !isEmpty && newRequest}
    >
      <NotificationWarning bleeds />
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
          ]}
        />
        <JobList
          key={tab}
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
              <EmptyState icon={ClipboardList} title={t('noneOpen.title')} message={t('noneOpen.message')} />
            )
          }
        />
      </JobWorkspace>
    </Screen>
  );
}
