import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useMe, useMember } from '@/sync';
import {
  Avatar,
  Chequer,
  Column,
  Icon,
  KeyCap,
  makeStyles,
  Row,
  Text,
  Touchable,
  useLayout,
  Wordmark,
} from '@/ui';
import { currentPage, NavigationTab } from './NavigationTab';
import { leadingTo } from './ScreenStack';
import { useNavigationItems, type NavigationItem } from './use-navigation-items';

/** The navigation of a wide window. Draw it in the dark theme. */
export function SideRail({ onShowShortcuts }: { onShowShortcuts: () => void }) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const { isDesk } = useLayout();
  const items = useNavigationItems();
  const member = useMember();
  const { organisation } = useMe();

  if (!isDesk) {
    return (
      <ScrollView role="navigation" style={styles.narrowRail} showsVerticalScrollIndicator={false}>
        <Column align="center" justify="center" style={styles.brand}>
          <Chequer columns={3} rows={3} />
        </Column>
        {items.map(({ name, href, icon, label, isCurrent, count }) => (
          <NavigationTab
            key={name}
            {...leadingTo(href)}
            {...{ icon, isCurrent, count }}
            label={name === 'team' ? t('shortTeam') : label}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <View role="navigation" style={styles.rail}>
      <Row style={styles.brand}>
        <Wordmark />
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {items.map((item, index) => (
          <RailLink
            key={item.name}
            item={item}
            opensGroup={index > 0 && item.group !== items[index - 1]?.group}
          />
        ))}
      </ScrollView>
      {Platform.OS === 'web' && (
        <View style={styles.links}>
          <Touchable onPress={onShowShortcuts} style={styles.link}>
            <Icon as={Keyboard} color="textMuted" />
            <Text color="textMuted" style={styles.label}>
              {t('shortcuts.short')}
            </Text>
            <KeyCap label="?" />
          </Touchable>
        </View>
      )}
      <Row gap="md" style={styles.account}>
        <Avatar name={member.displayName} />
        <Column grow>
          <Text variant="smallStrong" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {organisation?.name}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

function RailLink({ item, opensGroup }: { item: NavigationItem; opensGroup: boolean }) {
  const styles = useStyles();
  const { href, icon, label, isCurrent, count } = item;
  return (
    <Touchable
      {...leadingTo(href)}
      {...currentPage(isCurrent)}
      style={[styles.link, opensGroup && styles.firstOfGroup, isCurrent && styles.current]}
      activeStyle={isCurrent ? styles.current : undefined}
    >
      <Icon as={icon} color={isCurrent ? 'onAccent' : 'textMuted'} />
      <Text variant="bodyStrong" color={isCurrent ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <Text variant="heading" color={isCurrent ? 'onAccent' : 'accent'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space }) => ({
  rail: { width: 232 },
  narrowRail: { width: 88, flexGrow: 0 },
  brand: { height: 60, paddingHorizontal: 20 },
  links: { gap: space.xxs, padding: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: controlHeight,
    paddingHorizontal: space.md,
    borderRadius: radius,
  },
  firstOfGroup: { marginTop: space.lg },
  current: { backgroundColor: colors.accent },
  label: { flex: 1 },
  account: { padding: space.md, borderTopWidth: 1, borderColor: colors.rule },
}));
