import { router } from 'expo-router';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Button, useLayout, useShortcut } from '@/ui';
import { setPreferences } from '@/ui/theme/preferences';

export const useCardsHref = () => (useMember().role === 'operator' ? '/requests' : '/inbox/incoming');

/** Goes between the cards and the table. The navigation then leads to whichever was chosen last. */
export function LayoutSwitch({ to }: { to: 'table' | 'cards' }) {
  const { t } = useTranslation('desk');
  const { isDesk } = useLayout();
  const cardsHref = useCardsHref();
  function show() {
    setPreferences({ prefersTable: to === 'table' });
    router.navigate(to === 'table' ? '/table' : cardsHref);
  }
  useShortcut('l', t(`layout.${to}`), show, { enabled: isDesk });
  return (
    isDesk && (
      <Button icon={to === 'table' ? Table : Rows3} label={t(`layout.${to}`)} keyHint="L" onPress={show} />
    )
  );
}
