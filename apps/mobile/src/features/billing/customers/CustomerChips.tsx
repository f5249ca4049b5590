import type { Customer } from '@taxi/domain/billing/customer';
import { queryWords } from '@taxi/domain/jobs/search';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '@/ui';
import { useCustomers } from '../queries';
import { CustomerSheet } from './CustomerSheet';

const MOST_CHIPS = 6;
const keyOf = (name: string) => queryWords(name).join(' ');

interface CustomerChipsProps {
  typed: string;
  chosenId: string | null;
  onChoose: (customer: Customer | null) => void;
}

/** Goes under a field for a customer's name: the saved customers that match it, and a way to save a new one. */
export function CustomerChips({ typed, chosenId, onChoose }: CustomerChipsProps) {
  const { t } = useTranslation('accounts');
  const [isAdding, setAdding] = useState(false);
  const all = useCustomers().data ?? [];
  const key = keyOf(typed);
  const chosen = all.find(({ id }) => id === chosenId);
  const matching = all.filter(({ name, active }) => active && keyOf(name).includes(key));
  const named = matching.find(({ name }) => keyOf(name) === key);

  // The name in the field decides, so that what is shown is always who is billed.
  const followName = useEffectEvent(() => {
    if (chosen ? keyOf(chosen.name) !== key : named && chosenId === null) onChoose(named ?? null);
  });
  useEffect(() => followName(), [key, named]);
  if (matching.length === 0 && key === '') return null;

  return (
    <Row wrap role="group" aria-label={t('tab.customers')}>
      {matching.slice(0, MOST_CHIPS).map((customer) => (
        <Chip
          key={customer.id}
          label={customer.name}
          selected={customer === chosen}
          onPress={() => onChoose(customer)}
        />
      ))}
      {key !== '' && !named && (
        <Chip icon={Plus} label={t('customers.saveTyped')} onPress={() => setAdding(true)} />
      )}
      {isAdding && (
        <CustomerSheet
          customer={{ name: typed.trim() }}
          onSaved={onChoose}
          onClose={() => setAdding(false)}
        />
      )}
    </Row>
  );
}
