import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Euro from 'lucide-react-native/icons/euro';
import Inbox from 'lucide-react-native/icons/inbox';
import Map from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plug from 'lucide-react-native/icons/plug';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** The navigation, in order. `keys` is each one's shortcut. */
export const DESTINATIONS = [
  { name: 'attention', href: '/attention', group: 'work', icon: TriangleAlert, keys: 'g z' },
  { name: 'inbox', href: '/inbox/incoming', group: 'work', icon: Inbox, keys: 'g i' },
  { name: 'requests', href: '/requests', group: 'work', icon: ClipboardList, keys: 'g q' },
  { name: 'my-jobs', href: '/my-jobs', group: 'work', icon: CarTaxiFront, keys: 'g d' },
  { name: 'map', href: '/map', group: 'work', icon: Map, keys: 'g m' },
  { name: 'search', href: '/search', group: 'work', icon: Search, keys: '/' },
  { name: 'plan', href: '/plan', group: 'work', icon: CalendarClock, keys: 'g y' },
  { name: 'providers', href: '/providers', group: 'work', icon: MapPinned, keys: 'g v' },
  { name: 'overview', href: '/overview', group: 'accounts', icon: ChartColumn, keys: 'g o' },
  { name: 'statements', href: '/statements', group: 'accounts', icon: ReceiptText, keys: 'g b' },
  { name: 'my-month', href: '/my-month', group: 'accounts', icon: Wallet, keys: 'g w' },
  { name: 'tariffs', href: '/tariffs', group: 'accounts', icon: Euro, keys: 'g h' },
  { name: 'team', href: '/team', group: 'company', icon: Users, keys: 'g u' },
  { name: 'integrations', href: '/integrations', group: 'company', icon: Plug, keys: 'g x' },
  { name: 'settings', href: '/settings', group: 'company', icon: Settings, keys: 'g s' },
] as const;
