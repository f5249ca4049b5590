import { AGE_NAMES, type Balances } from '@taxi/domain/billing/invoice';
import { sideOf } from '@taxi/domain/jobs/visibility';
import Download from 'lucide-react-native/icons/download';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { SearchedList } from '@/parts/SearchedList';
import { useMember } from '@/sync';
import {
  Button,
  Column,
  EmptyState,
  Fact,
  QueryView,
  RowsSkeleton,
  Screen,
  Section,
  Text,
  useLayout,
} from '@/ui';
import { AccountsTabs } from '../AccountsTabs';
import { FactGrid } from '../FactGrid';
import { useBalances } from '../queries';
import { ExportSheet } from './ExportSheet';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceSheet } from './InvoiceSheet';
import { UninvoicedList } from './UninvoicedList';

/** Who owes what, and for how long. */
export function BalancesScreen() {
  const { t } = useTranslation(['accounts', 'billing']);
  const { euros } = useFormat();
  const { isPhone } = useLayout();
  const isProvider = sideOf(useMember()) === 'provider';
  const query = useBalances();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [isExporting, setExporting] = useState(false);
  const opened = query.data?.balances.flatMap(({ invoices }) => invoices).find(({ id }) => id === openedId);

  function content({ totals, balances, uninvoiced }: Balances) {
    if (balances.length === 0) {
      if (uninvoiced.length > 0) return <UninvoicedList statements={uninvoiced} />;
      const message = t(isProvider ? 'owed.emptyProvider' : 'owed.emptyCompany');
      return <EmptyState icon={HandCoins} title={t('owed.emptyTitle')} message={message} />;
    }
    return (
      <>
        <Column gap="md">
          <Fact label={t('invoice.owed')}>
            <Text variant="display">{euros(totals.owedEur)}</Text>
          </Fact>
          <FactGrid
            columns={isPhone ? 2 : 4}
            facts={AGE_NAMES.map((age) => [t(`owed.${age}`), euros(totals[age])])}
          />
        </Column>
        <SearchedList items={balances} searchLabel={t('billing:findByName')} searchText={({ name }) => name}>
          {(shown) => (
            <Column gap="xl">
              {shown.map(({ id, name, owedEur, invoices }) => (
                <Section key={id} title={name} action={<Text variant="figure">{euros(owedEur)}</Text>}>
                  <View>
                    {invoices.map((invoice) => (
                      <InvoiceRow
                        key={invoice.id}
                        invoice={invoice}
                        onPress={() => setOpenedId(invoice.id)}
                      />
                    ))}
                  </View>
                </Section>
              ))}
            </Column>
          )}
        </SearchedList>
        <UninvoicedList statements={uninvoiced} />
      </>
    );
  }

  return (
    <Screen
      title={t(isProvider ? 'tab.owed' : 'tab.toPay')}
      actions={<Button icon={Download} label={t('export.action')} onPress={() => setExporting(true)} />}
      toolbar={<AccountsTabs />}
    >
      <QueryView query={query} loading={<RowsSkeleton />}>
        {content}
      </QueryView>
      {opened && <InvoiceSheet invoice={opened} onClose={() => setOpenedId(null)} />}
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
