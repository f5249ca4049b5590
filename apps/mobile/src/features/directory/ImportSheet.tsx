import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { directoryApi } from '@taxi/domain/api/directory';
import { enforce } from '@taxi/domain/common/refusals';
import { MAX_IMPORT_BYTES, SPREADSHEET_TYPES } from '@taxi/domain/directory/import-report';
import { errorText } from '@/i18n/error-text';
import { pickFile } from '@/platform/pick-file';
import type { PickedFile } from '@/platform/pick-file/types';
import { api, refetchAfterChange } from '@/sync';
import { Banner, Button, Sheet, Text, toast, toastError } from '@/ui';
import { ImportPreview } from './ImportPreview';

/** Windows and Android have names of their own for a CSV file. */
const FILE_TYPES = [
  ...SPREADSHEET_TYPES,
  'application/vnd.ms-excel',
  'text/comma-separated-values',
  'text/plain',
];

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('directory');
  const preview = useMutation({
    async mutationFn(file: PickedFile) {
      enforce(file.size > MAX_IMPORT_BYTES ? 'too_large' : null);
      const body = await file.bytes();
      return { body, report: await api(directoryApi.import, { body, query: { preview: 'true' } }) };
    },
  });
  const save = useMutation({
    mutationFn: (body: Uint8Array<ArrayBuffer>) => api(directoryApi.import, { body, query: {} }),
    async onSuccess({ added, updated }) {
      await refetchAfterChange(['links']);
      toast.success(t('import.done', { added, updated }));
      onClose();
    },
    onError: toastError,
  });

  async function choose() {
    const file = await pickFile(FILE_TYPES);
    if (file) preview.mutate(file);
  }

  const read = preview.data;
  const count = read?.report.changes.length ?? 0;
  return (
    <Sheet
      title={t('import.title')}
      subtitle={preview.variables?.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={count > 0 ? 'secondary' : 'primary'}
            label={t(preview.isIdle ? 'import.choose' : 'import.another')}
            loading={preview.isPending}
            onPress={() => choose().catch(toastError)}
          />
          {read && count > 0 && (
            <Button
              variant="primary"
              label={t('import.confirm', { count })}
              loading={save.isPending}
              onPress={() => save.mutate(read.body)}
            />
          )}
        </>
      }
    >
      {preview.isError && <Banner tone="danger" message={errorText(preview.error)} />}
      {read ? (
        <ImportPreview report={read.report} />
      ) : (
        <>
          <Text>{t('import.lead')}</Text>
          <Text color="textMuted">{t('import.columns')}</Text>
        </>
      )}
    </Sheet>
  );
}
