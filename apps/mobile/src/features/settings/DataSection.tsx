import { useMutation } from '@tanstack/react-query';
import { privacyApi } from '@taxi/domain/api/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyLink } from '@/parts/PrivacyLink';
import { shareFile } from '@/platform/share';
import { apiFile, useMember } from '@/sync';
import { Button, Column, ListRow, Row, Section, toastError } from '@/ui';
import { DeleteAccountButton } from './DeleteAccountButton';
import { EraseClientSheet } from './EraseClientSheet';

async function saveExport() {
  const { bytes, contentType, filename } = await apiFile(privacyApi.export);
  await shareFile({ name: filename ?? 'company.json', mimeType: contentType, bytes });
}

export function DataSection() {
  const { t } = useTranslation('settings');
  const { isAdmin } = useMember();
  const [isErasing, setErasing] = useState(false);
  const exporting = useMutation({ mutationFn: saveExport, onError: toastError });
  return (
    <Section title={t('data.title')}>
      <Column>
        {isAdmin && (
          <>
            <ListRow
              title={t('export.title')}
              subtitle={t('export.hint')}
              trailing={
                <Button
                  label={t('export.label')}
                  loading={exporting.isPending}
                  onPress={() => exporting.mutate()}
                />
              }
            />
            <ListRow title={t('erase.title')} subtitle={t('erase.hint')} onPress={() => setErasing(true)} />
          </>
        )}
      </Column>
      <Row wrap>
        <PrivacyLink />
        <DeleteAccountButton variant="danger" />
      </Row>
      {isErasing && <EraseClientSheet onClose={() => setErasing(false)} />}
    </Section>
  );
}
