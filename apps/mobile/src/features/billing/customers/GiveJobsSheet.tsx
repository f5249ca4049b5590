import { customersApi, MAX_JOBS_GIVEN } from '@taxi/domain/api/accounts';
import type { Customer } from '@taxi/domain/billing/customer';
import { isFirstCharge } from '@taxi/domain/billing/ledger';
import type { StatementLine } from '@taxi/domain/billing/statement';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '@/sync';
import { Field, Input, MainButton, Sheet, SwitchRow, toast, toastError } from '@/ui';
import { SLOW_ANSWER_MS, useBillingChange } from '../queries';
import { CustomerChips } from './CustomerChips';

/** The jobs under each name that was typed for them, the commonest first. A correction's job is in a closed month. */
function groupsOf(lines: StatementLine[]): [name: string, jobIds: string[]][] {
  const groups = new Map<string, string[]>();
  for (const { customerName, jobId } of lines.filter(isFirstCharge))
    groups.set(customerName, [...(groups.get(customerName) ?? []), jobId]);
  return [...groups].sort(([, a], [, b]) => b.length - a.length);
}

export function GiveJobsSheet({ lines, onClose }: { lines: StatementLine[]; onClose: () => void }) {
  const { t } = useTranslation('accounts');
  const groups = groupsOf(lines);
  const [ticked, setTicked] = useState<string[]>(groups.length === 1 ? groups.map(([name]) => name) : []);
  const [typed, setTyped] = useState('');
  const [customer, setCustomer] = useState<Customer | null>(null);
  const [isChecked, setChecked] = useState(false);
  const jobIds = groups.flatMap(([name, ids]) => (ticked.includes(name) ? ids : [])).slice(0, MAX_JOBS_GIVEN);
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
      title={t('give.title')}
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
      <Field
        label={t('give.typedAs')}
        error={isChecked && jobIds.length === 0 ? t('give.noJobs') : undefined}
      >
        <View>
          {groups.map(([name, ids]) => (
            <SwitchRow
              key={name}
              title={name}
              subtitle={t('give.jobs', { count: ids.length })}
              value={ticked.includes(name)}
              onChange={(isOn) =>
                setTicked(isOn ? [...ticked, name] : ticked.filter((other) => other !== name))
              }
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
