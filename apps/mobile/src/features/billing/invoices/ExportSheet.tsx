import { invoicesApi } from '@taxi/domain/api/accounts';
import { addMonths } from '@taxi/domain/billing/month';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/i18n/typed-date';
import { apiFile } from '@/sync';
import { ChoiceField, DateTimeField, MainButton, Sheet, useSubmit, useZodForm } from '@/ui';
import { useOrganisationDay } from '../queries';
import { useDownload } from '../use-download';

/** VAT is declared by the quarter, so the last whole one is offered. */
function lastQuarter(today: string) {
  const thisQuarter = addMonths(today.slice(0, 7), -((Number(today.slice(5, 7)) - 1) % 3));
  return { from: `${addMonths(thisQuarter, -3)}-01`, to: addDays(`${thisQuarter}-01`, -1) };
}

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['accounts', 'billing']);
  const form = useZodForm(invoicesApi.export.query, {
    ...lastQuarter(useOrganisationDay().today),
    format: 'xlsx',
  });
  const { control } = form;
  const download = useDownload((query: { from: string; to: string }) =>
    apiFile(invoicesApi.export, { query }),
  );
  const { submit } = useSubmit(form, (query) => {
    download.mutate(query, { onSuccess: onClose });
    return Promise.resolve();
  });
  const formats = (['xlsx', 'csv'] as const).map((value) => ({
    value,
    label: t(`billing:statements.file.${value}`),
  }));
  return (
    <Sheet
      title={t('export.title')}
      subtitle={t('export.hint')}
      onClose={onClose}
      footer={
        <MainButton label={t('billing:statements.download')} loading={download.isPending} onPress={submit} />
      }
    >
      <DateTimeField control={control} name="from" mode="date" label={t('export.from')} />
      <DateTimeField control={control} name="to" mode="date" label={t('export.to')} />
      <ChoiceField control={control} name="format" label={t('export.format')} options={formats} />
    </Sheet>
  );
}
