import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { isClosedAt } from '@taxi/domain/directory/fit';
import type { Provider } from '@taxi/domain/directory/provider';
import { useInstant } from '@/parts/use-instant';
import { Badge, Column, makeStyles, Row, Text, Touchable, useLayout } from '@/ui';
import { joined, useProfileText } from './use-profile-text';

interface Props {
  providers: Provider[];
  onOpen: (providerOrgId: string) => void;
}

/** Only the rows in sight are drawn. On a phone a row's cells are stacked. */
export function ProviderTable({ providers, onOpen }: Props) {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const { isPhone } = useLayout();
  return (
    <Column grow>
      {!isPhone && (
        <Row style={[styles.row, styles.head]}>
          {(['name', 'base', 'hours', 'car'] as const).map((column) => (
            <Text key={column} variant="label" color="textMuted" style={styles[column]}>
              {t(`field.${column}`)}
            </Text>
          ))}
        </Row>
      )}
      <FlashList
        data={providers}
        keyExtractor={({ providerOrgId }) => providerOrgId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ProviderRow provider={item} onOpen={onOpen} />}
        ListEmptyComponent={
          <Text color="textMuted" style={styles.empty}>
            {t('noMatches')}
          </Text>
        }
      />
    </Column>
  );
}

function ProviderRow({ provider, onOpen }: { provider: Provider } & Pick<Props, 'onOpen'>) {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const text = useProfileText();
  const { isPhone } = useLayout();
  const isClosed = isClosedAt(provider, useInstant());
  const { name, phone, email, paused, preference, hasAccount } = provider;
  return (
    <Touchable onPress={() => onOpen(provider.providerOrgId)} style={styles.row}>
      <Column gap="xxs" style={styles.name}>
        <Text variant="bodyStrong" color={paused ? 'textMuted' : 'text'}>
          {name}
        </Text>
        {isPhone && <Text variant="small">{joined(text.area(provider), text.hours(provider))}</Text>}
        <Row wrap gap="xs">
          <Text variant="small" color="textMuted">
            {phone || email}
          </Text>
          {paused && <Badge tone="warning" label={t('shortfall.paused')} />}
          {isClosed && <Badge label={t('shortfall.closed')} />}
          {preference !== 'normal' && (
            <Badge
              tone={preference === 'preferred' ? 'success' : 'neutral'}
              label={t(`preference.${preference}`)}
            />
          )}
          {hasAccount && <Badge tone="info" label={t('hasAccount')} />}
        </Row>
      </Column>
      {!isPhone && (
        <>
          <Text variant="small" style={styles.base}>
            {text.area(provider)}
          </Text>
          <Text variant="small" style={styles.hours}>
            {text.hours(provider)}
          </Text>
          <Text variant="small" style={styles.car}>
            {text.car(provider)}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  head: { backgroundColor: colors.sunken },
  name: { flex: 5 },
  base: { flex: 4 },
  hours: { flex: 3 },
  car: { flex: 3 },
  empty: { padding: gutter },
}));
