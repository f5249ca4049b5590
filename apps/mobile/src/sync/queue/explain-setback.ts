import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { toastError } from '@/ui/feedback/toast-error';
import { toast } from '@/ui/feedback/toaster';
import type { QueuedAction } from '@taxi/client/queue/action';
import type { Verdict } from '@taxi/client/queue/delivery';

/** Tells the user when an action did not simply go through, or when a hand-back did. */
export function explainSetback({ job, intent }: QueuedAction, verdict: Verdict, memberId?: string) {
  switch (verdict.is) {
    case 'applied':
    case 'needless':
      if (intent.kind === 'hand_back') toast.success(i18n.t('rides:handBack.done'));
      return;
    case 'resend':
    case 'made_for_them':
      toastError('version_conflict');
      return;
    case 'refused':
      toast.error(i18n.t('sync:completionRefused'));
      router.navigate(`/jobs/${job.id}/completion`);
      return;
    case 'parked':
      // The job's own driver gets a notice of these, which stays.
      if (job.driverId === memberId && (verdict.reason === 'cancelled' || verdict.reason === 'reassigned'))
        return;
      toast.error(i18n.t('sync:notSent.title'), {
        id: `parked ${job.id}`,
        description: i18n.t(`sync:notSent.reason.${verdict.reason}`),
        action: { label: i18n.t('sync:notSent.view'), onClick: () => router.navigate('/not-sent') },
      });
  }
}
