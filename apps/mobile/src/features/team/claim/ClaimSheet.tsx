import { claimsApi, type ListedRecord } from '@taxi/domain/api/claims';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useMe } from '@/sync';
import { Button, FormSheet, Row, Text, TextField, useSubmit, useZodForm } from '@/ui';
import { ConfirmClaimSheet } from './ConfirmClaimSheet';

/** A provider proves that it is the one that companies have listed. */
export function ClaimSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('joining');
  const [awaited, setAwaited] = useState<{ contact?: string } | null>(null);
  const [proved, setProved] = useState<{ code: string; records: ListedRecord[] } | null>(null);

  const contactForm = useZodForm(claimsApi.requestCode.body, { contact: useMe().email });
  const asking = useSubmit(
    contactForm,
    (body) => api(claimsApi.requestCode, { body }).then(() => setAwaited(body)),
    { cannot_text: 'contact' },
  );
  const codeForm = useZodForm(claimsApi.preview.body, { code: '' });
  const proving = useSubmit(
    codeForm,
    async (body) => setProved({ ...body, records: await api(claimsApi.preview, { body }) }),
    { invalid_claim: 'code' },
  );

  if (proved) return <ConfirmClaimSheet {...proved} onClose={onClose} />;
  const sheet = { title: t('claim.title'), onClose };
  return awaited ? (
    <FormSheet {...sheet} control={codeForm.control} submitLabel={t('claim.next')} onSubmit={proving.submit}>
      {awaited.contact && <Text>{t('claim.sent', { contact: awaited.contact })}</Text>}
      <TextField key="code" {...proving.field('code')} kind="code" label={t('claim.code')} autoFocus />
      <Row>
        <Button label={t('claim.askAgain')} onPress={() => setAwaited(null)} />
      </Row>
    </FormSheet>
  ) : (
    <FormSheet
      {...sheet}
      control={contactForm.control}
      submitLabel={t('claim.send')}
      onSubmit={asking.submit}
    >
      <Text>{t('claim.lead')}</Text>
      <TextField
        key="contact"
        {...asking.field('contact')}
        kind="email"
        label={t('claim.contact')}
        selectTextOnFocus
      />
      <Row>
        <Button label={t('claim.haveCode')} onPress={() => setAwaited({})} />
      </Row>
    </FormSheet>
  );
}
