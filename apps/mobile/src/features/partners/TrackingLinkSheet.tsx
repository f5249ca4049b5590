import type { Job } from '@taxi/domain/jobs/model';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, useLanguage } from '@/i18n/use-language';
import { openLink } from '@/platform/links';
import { loadPhoneRules } from '@/platform/phone-rules';
import { Button, ChipGroup, Field, Input, Row, Sheet, Text, toast } from '@/ui';
import { CopyButton } from './CopyButton';
import { smsLink, whatsAppLink } from './message-links';
import { RevokeLinksButton } from './RevokeLinksButton';

const SHARE_THE_ROW = { flexGrow: 1 };

interface TrackingLinkSheetProps {
  job: Job;
  url: string;
  onClose: () => void;
}

export function TrackingLinkSheet({ job, url, onClose }: TrackingLinkSheetProps) {
  const { t } = useTranslation('partners');
  const [language, setLanguage] = useState(useLanguage());

  async function send(linkTo: typeof smsLink) {
    const message = t('tracking.message', { url, lng: language });
    const number = (await loadPhoneRules()).internationalNumber(job.clientPhone);
    if (!(await openLink(linkTo(number, message)))) toast.error(t('tracking.noApp'));
  }

  return (
    <Sheet
      title={t('tracking.open')}
      onClose={onClose}
      footer={
        <>
          <RevokeLinksButton variant="ghost" jobId={job.id} onRevoked={onClose} />
          <CopyButton text={url} label={t('tracking.copy')} />
        </>
      }
    >
      <Text color="textMuted">{t('tracking.description', { name: job.clientName })}</Text>
      <Input readOnly selectTextOnFocus label={t('tracking.link')} value={url} />
      <Field label={t('tracking.language')}>
        <ChipGroup
          label={t('tracking.language')}
          options={LANGUAGES}
          value={language}
          onChange={setLanguage}
        />
      </Field>
      <Row wrap>
        <Button
          style={SHARE_THE_ROW}
          icon={MessageSquareText}
          label={t('tracking.sms')}
          onPress={() => send(smsLink)}
        />
        <Button
          style={SHARE_THE_ROW}
          icon={MessageCircle}
          label={t('tracking.whatsApp')}
          onPress={() => send(whatsAppLink)}
        />
      </Row>
    </Sheet>
  );
}
