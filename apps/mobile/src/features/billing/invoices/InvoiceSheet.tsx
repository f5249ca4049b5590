import { invoicesApi } from '@taxi/domain/api/accounts';
import type { Invoice } from '@taxi/domain/billing/invoice';
import { sideOf } from '@taxi/domain/jobs/visibility';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';
import { api, apiFile, useMember } from '@/sync';
import { Button, ConfirmButton, ListRow, MainButton, Row, Section, Sheet } from '@/ui';
import { FactGrid } from '../FactGrid';
import { useBillingChange, useKeepsBooksOf, useMay } from '../queries';
import { useDownload } from '../use-download';
import { InvoiceForm } from './InvoiceForm';
import { InvoiceBadge } from './InvoiceRow';
import { PaymentForm } from './PaymentForm';

export function InvoiceSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const { euros, month } = useFormat();
  const calendar = useCalendar();
  const side = sideOf(useMember());
  const mayPay = useMay(invoicesApi.pay);
  const isOwn = useMember().orgId === invoice.providerOrgId;
  const mayEdit = useKeepsBooksOf(invoice.providerOrgId) || (isOwn && mayPay);
  const [step, setStep] = useState<'details' | 'pay' | 'edit'>('details');
  const { id, payments } = invoice;
  const download = useDownload(() => apiFile(invoicesApi.pdf, { params: { id } }));
  const remove = useBillingChange(() => api(invoicesApi.remove, { params: { id } }));
  const removePayment = useBillingChange((paymentId: string) =>
    api(invoicesApi.removePayment, { params: { id, paymentId } }),
  );
  const nameOf = (one: typeof side) => (one === 'provider' ? invoice.providerName : invoice.customerName);

  if (step === 'pay') return <PaymentForm invoice={invoice} onClose={onClose} />;
  if (step === 'edit') return <InvoiceForm of={invoice} onClose={onClose} />;
  return (
    <Sheet
      title={t('invoice.title', { number: invoice.number })}
      subtitle={`${nameOf(side === 'provider' ? 'assistance' : 'provider')} · ${month(invoice.month)}`}
      onClose={onClose}
      footer={
        mayPay &&
        invoice.owedEur !== 0 && <MainButton label={t('payment.record')} onPress={() => setStep('pay')} />
      }
    >
      <Row>
        <InvoiceBadge invoice={invoice} />
      </Row>
      <FactGrid
        facts={[
          [t('invoice.total'), euros(invoice.totalEur)],
          [t('invoice.owed'), euros(invoice.owedEur)],
          [t('invoice.issuedOn'), calendar.day(invoice.issuedOn)],
          [t('invoice.dueOn'), calendar.day(invoice.dueOn)],
        ]}
      />
      <Row wrap>
        {invoice.hasPdf && (
          <Button
            icon={Download}
            label={t('invoice.pdf')}
            loading={download.isPending}
            onPress={() => download.mutate()}
          />
        )}
        {mayEdit && <Button label={t('common:edit')} onPress={() => setStep('edit')} />}
        {mayEdit && payments.length === 0 && (
          <ConfirmButton
            label={t('common:delete')}
            question={t('invoice.removeQuestion')}
            consequence={t('invoice.removeConsequence')}
            onConfirm={() => remove.mutateAsync().then(onClose)}
          />
        )}
      </Row>
      {payments.length > 0 && (
        <Section title={t('payment.title')}>
          <View>
            {payments.map((payment) => (
              <ListRow
                key={payment.id}
                title={`${euros(payment.amountEur)} · ${calendar.day(payment.paidOn)}`}
                subtitle={[t('payment.by', { name: nameOf(payment.recordedBy) }), payment.note]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={
                  mayPay &&
                  payment.recordedBy === side && (
                    <ConfirmButton
                      variant="ghost"
                      label={t('common:delete')}
                      question={t('payment.removeQuestion')}
                      consequence={t('payment.removeConsequence', { amount: euros(payment.amountEur) })}
                      onConfirm={() => removePayment.mutateAsync(payment.id)}
                    />
                  )
                }
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}
