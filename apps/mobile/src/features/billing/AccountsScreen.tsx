import { useAccountsTab } from './AccountsTabs';
import { CustomersScreen } from './customers/CustomersScreen';
import { DriversScreen } from './drivers/DriversScreen';
import { BalancesScreen } from './invoices/BalancesScreen';
import { StatementsScreen } from './statements/StatementsScreen';

const SCREENS = {
  months: StatementsScreen,
  owed: BalancesScreen,
  customers: CustomersScreen,
  drivers: DriversScreen,
};

export function AccountsScreen() {
  const Shown = SCREENS[useAccountsTab().tab];
  return <Shown />;
}
