import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attention } from '@taxi/domain/jobs/needs-attention';
import type { JobRowProps } from '@/features/job';
import { CommandButton } from '@/parts/job/CommandButton';
import { commandOf } from '@/parts/job/commands';
import { callPhone } from '@/platform/links';
import { useLinks, useMember, useMembers } from '@/sync';
import { Button, type ButtonProps } from '@/ui';
import { useAttentionOn } from './attention-store';
import { BriefRow } from './BriefRow';

export const AttentionRow = memo(function AttentionRow({ isLeading, ...row }: JobRowProps) {
  const attention = useAttentionOn(row.job.id);
  const action = attention && (
    <NextAction attention={attention} variant={isLeading ? 'primary' : 'secondary'} onOpen={row.onOpen} />
  );
  return <BriefRow {...row} action={action} />;
});

type Props = Pick<ButtonProps, 'variant'> & Pick<JobRowProps, 'onOpen'> & { attention: Attention };

function NextAction(props: Props) {
  const { job, action } = props.attention;
  const command = commandOf(action, job);
  if (command) return <CommandButton key={job.id} command={command} job={job} variant={props.variant} />;
  return action === 'call' ? <CallButton {...props} /> : <OpenButton {...props} />;
}

function OpenButton({ attention, variant, onOpen }: Props) {
  const { t } = useTranslation('desk');
  return <Button variant={variant} label={t('review')} onPress={() => onOpen(attention.job.id)} />;
}

/** Rings whoever can say what is going on. */
function CallButton(props: Props) {
  const { t } = useTranslation('desk');
  const { job, reason } = props.attention;
  const isOperator = useMember().role === 'operator';
  const whom = reason === 'no_show' ? 'client' : isOperator ? 'provider' : 'driver';
  // The screen has fetched both, so that no row does as it scrolls into view.
  const { data: links } = useLinks(false);
  const { data: members } = useMembers(false);
  const phone = {
    client: job.clientPhone,
    provider: links?.find(({ providerOrgId }) => providerOrgId === job.providerOrgId)?.providerPhone,
    driver: members?.find(({ id }) => id === job.driverId)?.phone,
  }[whom];
  const isOneself = useMember().id === job.driverId && whom === 'driver';
  if (!phone || isOneself) return <OpenButton {...props} />;
  return (
    <Button
      variant={props.variant}
      icon={Phone}
      label={t(`call.${whom}`)}
      onPress={() => void callPhone(phone)}
    />
  );
}
