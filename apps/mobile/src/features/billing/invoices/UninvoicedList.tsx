import type { Uninvoiced } from '@taxi/domain/billing/invoice';
import { sumOf } from '@taxi/domain/billing/ledger';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { SearchedList } from '@/parts/SearchedList';
import { ListRow, Section, Text } from '@/ui';

/** Closed statements that nobody has been asked to pay yet. Each leads to where its invoice is recorded. */
export function UninvoicedList({ statements }: { statements: Uninvoiced[] }) {
  const { t } = useTranslation('accounts');
  const { euros, monthTitle } = useFormat();
  if (statements.length === 0) return null;
  const total = euros(sumOf(statements, ({ totalEur }) => totalEur));
  return (
    <Section title={t('owed.uninvoiced')} action={<Text variant="figure">{total}</Text>}>
      <SearchedList items={statements} searchLabel={t('owed.findUninvoiced')} searchText={({ name }) => name}>
        {(shown) =>
          shown.map(({ id, name, month, totalEur }) => (
            <ListRow
              key={month + id}
              title={name}
              subtitle={monthTitle(month)}
              trailing={<Text variant="bodyStrong">{euros(totalEur)}</Text>}
              onPress={() => router.setParams({ tab: undefined, month, with: id })}
            />
          ))
        }
      </SearchedList>
    </Section>
  );
}
