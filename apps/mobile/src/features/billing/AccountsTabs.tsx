import { sideOf } from '@taxi/domain/jobs/visibility';
import { useTranslation } from 'react-i18next';
import { useMember, useMembers } from '@/sync';
import { TabStrip, useTabParam } from '@/ui';
import { useHasBillingRight } from './queries';

const PROVIDER_TABS = ['months', 'owed', 'customers', 'drivers'] as const;

/** The parts of the Statements screen that this member has a use for, and the one in the URL. */
export function useAccountsTab() {
  const member = useMember();
  const isProvider = sideOf(member) === 'provider';
  const seesShares = useHasBillingRight() && isProvider;
  const members = useMembers(seesShares).data;
  const drivesAlone = members?.every(({ id, drives }) => !drives || id === member.id);
  const tabs = PROVIDER_TABS.slice(0, !isProvider ? 2 : seesShares && !drivesAlone ? 4 : 3);
  const [tab, show] = useTabParam('tab', tabs, 'months');
  return { tabs, tab, show, isProvider };
}

export function AccountsTabs() {
  const { t } = useTranslation('accounts');
  const { tabs, tab, show, isProvider } = useAccountsTab();
  const options = tabs.map((value) => ({
    value,
    label: t(`tab.${value === 'owed' && !isProvider ? 'toPay' : value}`),
  }));
  return <TabStrip tabs={options} value={tab} onChange={show} />;
}
