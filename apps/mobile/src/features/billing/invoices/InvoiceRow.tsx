import { daysOverdue, type Invoice } from '@taxi/domain/billing/invoice';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';
import { Badge, Column, ListRow, Text } from '@/ui';
import { useOrganisationDay } from '../queries';

export function InvoiceBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('accounts');
  const calendar = useCalendar();
  const late = daysOverdue(invoice, useOrganisationDay().today);
  if (invoice.owedEur === 0) return <Badge tone="success" label={t('invoice.paid')} />;
  if (late > 0) return <Badge tone="danger" label={t('invoice.overdue', { count: late })} />;
  return <Badge label={t('invoice.due', { day: calendar.shortDay(invoice.dueOn) })} />;
}

export function InvoiceRow({ invoice, onPress }: { invoice: Invoice; onPress: () => void }) {
  const { t } = useTranslation('accounts');
  const { euros, monthTitle } = useFormat();
  const { number, month, owedEur, totalEur } = invoice;
  const isPartlyPaid = owedEur !== 0 && owedEur !== totalEur;
  return (
    <ListRow
      title={t('invoice.title', { number })}
      subtitle={monthTitle(month) + (isPartlyPaid ? ` · ${t('invoice.of', { total: euros(totalEur) })}` : '')}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="bodyStrong">{euros(owedEur || totalEur)}</Text>
          <InvoiceBadge invoice={invoice} />
        </Column>
      }
      onPress={onPress}
    />
  );
}
