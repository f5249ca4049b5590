import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorCode, errorText } from '@/i18n/error-text';
import { Button } from './Button';
import { Chequer } from './Chequer';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './stacks';
import { Text } from './Text';
import { makeStyles } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.empty}>
      <Row>
        <Chequer columns={5} color="rule" />
        <View style={styles.tile}>
          <Icon as={icon} size={26} color="accent" />
        </View>
        <Chequer columns={5} color="rule" />
      </Row>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (errorCode(error) === 'not_found')
    return <EmptyState icon={SearchX} title={t('notFound')} message={errorText(error)} />;
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('loadFailed')}
      message={errorText(error)}
      action={onRetry && <Button label={t('retry')} onPress={onRetry} />}
    />
  );
}

/** Grey rows in the shape of the list that is coming. */
export function LoadingState({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.loading}>
      {Array.from({ length: rows }, (_, index) => (
        <Column key={index} gap="sm" style={[styles.ghostRow, { opacity: 1 - index / (rows + 1) }]}>
          <Row justify="space-between">
            <View style={[styles.bone, { width: 56, height: 20 }]} />
            <View style={[styles.bone, { width: 72, height: 20 }]} />
          </Row>
          <View style={[styles.bone, { width: '70%' }]} />
          <View style={[styles.bone, { width: '45%' }]} />
        </Column>
      ))}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  loadingRows?: number;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data as soon as there is any, and until then its loading or error state. */
export function QueryView<Data>({ query, loadingRows, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState rows={loadingRows} />;
}

const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  empty: { flexGrow: 1, paddingHorizontal: gutter, paddingVertical: space.xxxl },
  tile: { padding: 15, backgroundColor: colors.frame, borderRadius: radius },
  words: { maxWidth: 360 },
  loading: { paddingHorizontal: gutter },
  ghostRow: { paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  bone: { height: 14, backgroundColor: colors.rule, borderRadius: radius },
}));
