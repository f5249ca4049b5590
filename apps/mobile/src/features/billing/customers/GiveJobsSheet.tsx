import { customersApi, MAX_JOBS_GIVEN } from '@taxi/domain/api/accounts';
import type { Customer } from '@taxi/domain/billing/customer';
import { isFirstCharge } from '@taxi/domain/billing/ledger';
import type { StatementLine } from '@taxi/domain/billing/statement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchKey } from '@/parts/search-key';
import { SearchedList } from '@/parts/SearchedList';
import { api } from '@/sync';
import { Field, Input, MainButton, Sheet, SwitchRow, toast, toastError } from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange } from '../queries';
import { CustomerChips } from './CustomerChips';

/** Jobs that are given together. */
interface JobGroup {
  key: string;
  title: string;
  subtitle?: string;
  jobIds: string[];
}

interface Props {
  title: string;
  groups: JobGroup[];
  onClose: () => void;
}

/** A saved customer's jobs one by one, and the others under the name typed for them, the commonest first. */
export function groupsOf(lines: StatementLine[], dayOf: (date: string) => string): JobGroup[] {
  const groups = new Map<string, JobGroup>();
  // A correction's job is in a closed month.
  for (const { jobId, customerId, customerName, clientName, caseRef, date } of lines.filter(isFirstCharge)) {
    const blank: JobGroup = customerId
      ? {
          key: jobId,
          title: clientName,
          subtitle: [dayOf(date), caseRef].filter(Boolean).join(' · '),
          jobIds: [],
        }
      : { key: searchKey(customerName), title: customerName, jobIds: [] };
    const group = groups.get(blank.key) ?? blank;
    group.jobIds.push(jobId);
    groups.set(group.key, group);
  }
  return [...groups.values()].sort((a, b) => b.jobIds.length - a.jobIds.length);
}

export function GiveJobsSheet({ title, groups, onClose }: Props) {
  const { t } = useTranslation(['accounts', 'billing']);
  const [switched, setSwitched] = useState(new Map<string, boolean>());
  const [typed, setTyped] = useState('');
  const [customer, setCustomer] = useState<Customer | null>(null);
  const [isChecked, setChecked] = useState(false);
  const isTicked = ({ key }: JobGroup) =>
    groups.length === 1 || (switched.get(key) ?? (customer !== null && key === searchKey(customer.name)));
  const jobIds = groups
    .filter(isTicked)
    .flatMap((group) => group.jobIds)
    .slice(0, MAX_JOBS_GIVEN);
  const give = useBillingChange((id: string) =>
    api(customersApi.giveJobs, { params: { id }, body: { jobIds } }, { timeoutMs: SLOW_ANSWER_MS }),
  );

  function choose(chosen: Customer | null) {
    setCustomer(chosen);
    if (chosen) setTyped(chosen.name);
  }

  function submit() {
    setChecked(true);
    if (!customer || jobIds.length === 0) return;
    give.mutateAsync(customer.id).then(({ jobs }) => {
      toast.success(t('give.done', { count: jobs, name: customer.name }));
      onClose();
    }, toastError);
  }

  return (
    <Sheet
      title={title}
      subtitle={t('give.hint')}
      onClose={onClose}
      footer={
        <MainButton
          label={t('give.submit', { count: jobIds.length })}
          loading={give.isPending}
          onPress={submit}
        />
      }
    >
      <Input
        kind="name"
        label={t('give.customer')}
        value={typed}
        error={isChecked && !customer ? t('give.noCustomer') : undefined}
        onChangeText={setTyped}
      />
      <CustomerChips typed={typed} chosenId={customer?.id ?? null} onChoose={choose} />
      {groups.length > 1 && (
        <Field
          label={t('give.which')}
          error={isChecked && jobIds.length === 0 ? t('give.noJobs') : undefined}
        >
          <SearchedList
            items={groups}
            searchLabel={t('billing:findByName')}
            searchText={(group) => `${group.title} ${group.subtitle ?? ''}`}
          >
            {(shown) =>
              shown.map((group) => (
                <SwitchRow
                  key={group.key}
                  title={group.title}
                  subtitle={group.subtitle ?? t('give.jobs', { count: group.jobIds.length })}
                  value={isTicked(group)}
                  onChange={(isOn) => setSwitched(new Map(switched).set(group.key, isOn))}
                />
              ))
            }
          </SearchedList>
        </Field>
      )}
    </Sheet>
  );
}
