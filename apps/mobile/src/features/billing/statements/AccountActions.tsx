import { customersApi } from '@taxi/domain/api/accounts';
import { payerOf } from '@taxi/domain/billing/charge';
import { sumOf } from '@taxi/domain/billing/ledger';
import type { Account, Statement } from '@taxi/domain/billing/statement';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '@/i18n/use-calendar';
import { Button, Row, Text } from '@/ui';
import { GiveJobsSheet, groupsOf } from '../customers/GiveJobsSheet';
import { MailStatement } from '../customers/MailStatement';
import { InvoiceForm } from '../invoices/InvoiceForm';
import { InvoiceRow } from '../invoices/InvoiceRow';
import { InvoiceSheet } from '../invoices/InvoiceSheet';
import { useCustomers, useInvoices, useKeepsBooksOf, useMay, useOrganisationDay } from '../queries';
import { MailToProvider } from './MailToProvider';

/** What comes next for one customer's month: its jobs, its mail, its invoice. */
export function AccountActions({ statement, account }: { statement: Statement; account: Account }) {
  const { t } = useTranslation('accounts');
  const { month } = statement;
  const payerId = payerOf(account);
  const keepsBooks = useKeepsBooksOf(account.providerOrgId);
  const mayBill = useMay(customersApi.mailStatement) || keepsBooks;
  const mayGive = useMay(customersApi.giveJobs) && account.assistanceOrgId === null && !account.closed;
  const giveTitle = t(payerId === null ? 'give.title' : 'give.toAnother');
  const calendar = useCalendar();
  const isOver = month < useOrganisationDay().today.slice(0, 7);
  const customer = useCustomers().data?.find(
    (one) => one.id === payerId || (payerId && one.assistanceOrgId === payerId),
  );
  const invoices = useInvoices(month, account.closed).data?.filter(
    (one) => (one.claimedBy ?? one.providerOrgId) === account.providerOrgId && payerOf(one) === payerId,
  );
  const uninvoicedEur = sumOf(
    [account.totals.totalEur, ...(invoices ?? []).map((one) => -one.totalEur)],
    Number,
  );
  const [sheet, setSheet] = useState<'give' | 'record' | { invoiceId: string } | null>(null);
  const opened = invoices?.find(({ id }) => typeof sheet === 'object' && id === sheet?.invoiceId);
  const close = () => setSheet(null);

  const needsInvoice = invoices?.every(({ claimedBy }) => claimedBy && uninvoicedEur !== 0) ?? false;
  const mayRecord = mayBill && payerId !== null && account.closed && needsInvoice;
  const mayMail = mayBill && customer !== undefined;
  return (
    <>
      {(mayGive || mayRecord || mayMail || keepsBooks) && (
        <Row wrap>
          {mayGive && <Button label={giveTitle} onPress={() => setSheet('give')} />}
          {mayRecord && (
            <Button icon={FileText} label={t('invoice.record')} onPress={() => setSheet('record')} />
          )}
          {mayMail && <MailStatement customer={customer} month={month} />}
          {keepsBooks && <MailToProvider account={account} month={month} />}
        </Row>
      )}
      {mayBill && !keepsBooks && payerId !== null && isOver && !account.closed && (
        <Text variant="small" color="textMuted">
          {t('invoice.closeFirst')}
        </Text>
      )}
      {invoices?.map((invoice) => (
        <View key={invoice.id}>
          <InvoiceRow invoice={invoice} onPress={() => setSheet({ invoiceId: invoice.id })} />
        </View>
      ))}
      {sheet === 'give' && (
        <GiveJobsSheet
          title={giveTitle}
          groups={groupsOf(statement.lines, calendar.shortDay)}
          onClose={close}
        />
      )}
      {sheet === 'record' && (
        <InvoiceForm of={{ ...account, month, totalEur: uninvoicedEur }} onClose={close} />
      )}
      {opened && <InvoiceSheet invoice={opened} onClose={close} />}
    </>
  );
}
