import { customersApi } from '@taxi/domain/api/accounts';
import { type Customer, isLikelySame } from '@taxi/domain/billing/customer';
import type { ProviderLink } from '@taxi/domain/orgs/model';
import { useTranslation } from 'react-i18next';
import { api, useLinks } from '@/sync';
import { Banner, ConfirmButton, toast } from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange, useCustomers, useMay } from '../queries';

export function MergeButton({
  customer,
  link,
  label,
}: {
  customer: Customer;
  link: ProviderLink;
  label: string;
}) {
  const { t } = useTranslation('accounts');
  const names = { customer: customer.name, company: link.assistanceName };
  const request = { params: { id: customer.id }, body: { assistanceOrgId: link.assistanceOrgId } };
  const merge = useBillingChange(() => api(customersApi.merge, request, { timeoutMs: SLOW_ANSWER_MS }));
  return (
    <ConfirmButton
      label={label}
      question={t('merge.question', names)}
      consequence={t('merge.consequence', names)}
      onConfirm={() => merge.mutateAsync().then(() => toast.success(t('merge.done', names)))}
    />
  );
}

/** For each linked company that looks like a saved customer, an offer to make the two one. */
export function MergeOffers() {
  const { t } = useTranslation('accounts');
  const mayMerge = useMay(customersApi.merge);
  const customers = useCustomers().data?.filter((one) => one.active && one.assistanceOrgId === null) ?? [];
  const links = useLinks(mayMerge).data?.filter(({ active }) => active && mayMerge) ?? [];
  return links.flatMap((link) =>
    customers
      .filter((customer) => isLikelySame(customer, link))
      .map((customer) => (
        <Banner
          key={customer.id + link.assistanceOrgId}
          message={t('merge.offer', { customer: customer.name, company: link.assistanceName })}
          action={<MergeButton customer={customer} link={link} label={t('merge.action')} />}
        />
      )),
  );
}
