import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Column, KeyCap, makeStyles, Row, Sheet, SwitchRow, Text, useShortcut } from '@/ui';
import { setPreferences, usePreferences } from '@/ui/theme/preferences';
import { useShortcutRegistry, type Shortcut } from '@/ui/shortcuts/registry';
import { mayOpen } from './screen-access';
import { goTo } from './ScreenStack';
import { useNavigationItems, type NavigationItem } from './use-navigation-items';

const KEY_NAMES: Record<string, string> = {
  $mod: 'Ctrl/⌘',
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
};

/** Binds the keys that work on every screen, and lists those and the screen's own under `?`. */
export function Shortcuts({
  isListOpen,
  setListOpen,
}: {
  isListOpen: boolean;
  setListOpen: (open: boolean) => void;
}) {
  const { t } = useTranslation('shell');
  const member = useMember();
  const items = useNavigationItems();
  const enabled = usePreferences((preferences) => preferences.shortcutsEnabled);
  useShortcut('?', t('shortcuts.show'), () => setListOpen(true));
  useShortcut(
    'n',
    t(member.role === 'operator' ? 'shortcuts.newRequest' : 'shortcuts.newJob'),
    () => router.navigate('/requests/new'),
    {
      enabled: mayOpen(member, '/requests/new'),
    },
  );

  return (
    <>
      {items.map((item) => (
        <GoToShortcut key={item.name} item={item} />
      ))}
      <Sheet open={isListOpen} title={t('shortcuts.title')} onClose={() => setListOpen(false)}>
        <SwitchRow
          title={t('shortcuts.enabled')}
          value={enabled}
          onChange={(shortcutsEnabled) => setPreferences({ shortcutsEnabled })}
        />
        <ShortcutList navigationKeys={items.map(({ keys }) => keys)} />
      </Sheet>
    </>
  );
}

function GoToShortcut({ item }: { item: NavigationItem }) {
  useShortcut(item.keys, item.label, () => goTo(item.href));
  return null;
}

function ShortcutList({ navigationKeys }: { navigationKeys: string[] }) {
  const { t } = useTranslation('shell');
  const shortcuts = useShortcutRegistry((registry) => registry.shortcuts);
  return (
    <Row wrap gap="xl" align="flex-start">
      <ShortcutGroup
        title={t('shortcuts.here')}
        shortcuts={shortcuts.filter(({ keys }) => !navigationKeys.includes(keys))}
      />
      <ShortcutGroup
        title={t('shortcuts.goTo')}
        shortcuts={shortcuts.filter(({ keys }) => navigationKeys.includes(keys))}
      />
    </Row>
  );
}

function ShortcutGroup({ title, shortcuts }: { title: string; shortcuts: Shortcut[] }) {
  const styles = useStyles();
  const labels = [...new Set(shortcuts.map(({ label }) => label))];
  return (
    <Column style={styles.group}>
      <Text variant="label" color="textMuted" level={3}>
        {title}
      </Text>
      {labels.map((label) => {
        const alternatives = new Set(
          shortcuts.filter((shortcut) => shortcut.label === label).map(({ keys }) => keys),
        );
        return (
          <Row key={label} style={styles.line}>
            <Text style={styles.label}>{label}</Text>
            {[...alternatives].map((keys) => (
              <Row key={keys} gap="xxs">
                {keys.split(/[ +]/).map((key) => (
                  <KeyCap key={key} spoken color="text" label={KEY_NAMES[key] ?? key} />
                ))}
              </Row>
            ))}
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexGrow: 1, flexBasis: 220 },
  line: { paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.rule },
  label: { flex: 1 },
}));
