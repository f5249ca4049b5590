import { customersApi } from '@taxi/domain/api/accounts';
import type { Customer } from '@taxi/domain/billing/customer';
import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchedList } from '@/parts/SearchedList';
import { useLinks } from '@/sync';
import { Badge, Button, EmptyState, Field, ListRow, QueryView, Row, RowsSkeleton, Screen } from '@/ui';
import { AccountsTabs } from '../AccountsTabs';
import { useCustomers, useMay } from '../queries';
import { CustomerSheet } from './CustomerSheet';
import { MergeButton, MergeOffers } from './MergeOffers';

export function CustomersScreen() {
  const { t } = useTranslation(['accounts', 'billing']);
  const query = useCustomers();
  const mayMerge = useMay(customersApi.merge);
  const links = useLinks().data?.filter(({ active }) => active) ?? [];
  const [opened, setOpened] = useState<Partial<Customer> | null>(null);
  const unmerged = query.data?.find(
    ({ id, assistanceOrgId }) => id === opened?.id && assistanceOrgId === null,
  );
  const addButton = (
    <Button variant="primary" icon={Plus} label={t('customers.add')} onPress={() => setOpened({})} />
  );

  const badgeOf = ({ active, assistanceOrgId }: Customer) =>
    active ? (
      assistanceOrgId !== null && <Badge tone="info" label={t('customers.linked')} />
    ) : (
      <Badge label={t('customers.archived')} />
    );

  return (
    <Screen title={t('tab.customers')} actions={!!query.data?.length && addButton} toolbar={<AccountsTabs />}>
      <MergeOffers />
      <QueryView query={query} loading={<RowsSkeleton />}>
        {(customers) =>
          customers.length === 0 ? (
            <EmptyState
              icon={Building}
              title={t('customers.emptyTitle')}
              message={t('customers.emptyMessage')}
              action={addButton}
            />
          ) : (
            <SearchedList
              items={customers}
              searchLabel={t('billing:findByName')}
              searchText={({ name, taxId }) => `${name} ${taxId}`}
            >
              {(shown) =>
                shown.map((customer) => (
                  <ListRow
                    key={customer.id}
                    title={customer.name}
                    subtitle={[
                      customer.taxId,
                      customer.email,
                      t('customers.terms', { count: customer.paymentDays }),
                    ]
                      .filter(Boolean)
                      .join(' · ')}
                    trailing={badgeOf(customer)}
                    onPress={() => setOpened(customer)}
                  />
                ))
              }
            </SearchedList>
          )
        }
      </QueryView>
      {opened && (
        <CustomerSheet customer={opened} onClose={() => setOpened(null)}>
          {unmerged && mayMerge && links.length > 0 && (
            <Field label={t('merge.sameAs')}>
              <Row wrap>
                {links.map((link) => (
                  <MergeButton
                    key={link.assistanceOrgId}
                    customer={unmerged}
                    link={link}
                    label={link.assistanceName}
                  />
                ))}
              </Row>
            </Field>
          )}
        </CustomerSheet>
      )}
    </Screen>
  );
}
