import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, Icon, ListRow, makeStyles, Sheet, ThemeProvider } from '@/ui';
import { NavigationTab } from './NavigationTab';
import { goTo, leadingTo } from './ScreenStack';
import { useNavigationItems } from './use-navigation-items';

const MOST_TABS = 5;

/** The phone's navigation. What does not fit goes under "More". */
export function TabBar() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const items = useNavigationItems();
  const [showsMore, setShowsMore] = useState(false);
  const tabs = items.length > MOST_TABS ? items.slice(0, MOST_TABS - 1) : items;
  const others = items.slice(tabs.length);

  return (
    <View role="navigation" style={styles.bar}>
      <ThemeProvider scheme="dark">
        {tabs.map(({ name, href, icon, label, isCurrent, count }) => (
          <NavigationTab
            key={name}
            {...leadingTo(href)}
            {...{ icon, label, isCurrent, count }}
            style={styles.tab}
          />
        ))}
        {others.length > 0 && (
          <NavigationTab
            icon={Menu}
            label={t('more')}
            isCurrent={others.some(({ isCurrent }) => isCurrent)}
            count={others.reduce((sum, { count }) => sum + count, 0)}
            onPress={() => setShowsMore(true)}
            style={styles.tab}
          />
        )}
      </ThemeProvider>
      <Sheet open={showsMore} title={t('more')} onClose={() => setShowsMore(false)}>
        <Column>
          {others.map(({ name, href, icon, label, count }) => (
            <ListRow
              key={name}
              title={label}
              leading={<Icon as={icon} size={20} />}
              trailing={!!count && <Badge tone="warning" label={String(count)} />}
              onPress={() => {
                setShowsMore(false);
                goTo(href);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.frame },
  tab: { flex: 1 },
}));
