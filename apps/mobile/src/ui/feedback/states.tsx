import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextStyle } from 'react-native';
import { errorCode, errorText } from '@/i18n/error-text';
import { Banner } from './Banner';
import { Button } from '../controls/Button';
import { Chequer } from '../display/Chequer';
import { Icon, type IconSource } from '../display/Icon';
import { FormSkeleton, RowsSkeleton } from './skeletons';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';

const evenLines = Platform.select({ web: { textWrap: 'balance' } as TextStyle });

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
          <Text color="textMuted" align="center" style={evenLines}>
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

/** For a part of a page or of a sheet, where a whole error state would push the rest out of view. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      title={t('loadFailed')}
      message={errorText(error)}
      action={<Button label={t('retry')} onPress={onRetry} />}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** A skeleton in the shape of what is coming. */
  loading?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a screen's data as soon as there is any, and until then its skeleton or its error. */
export function QueryView<Data>({ query, loading = <FormSkeleton />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : loading;
}

/** The same for a part of a page or of a sheet. */
export function QueryPart<Data>({ query, loading = <RowsSkeleton />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorBanner error={query.error} onRetry={() => void query.refetch()} /> : loading;
}

const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  empty: { flexGrow: 1, paddingHorizontal: gutter, paddingVertical: space.xxxl },
  tile: { padding: 15, backgroundColor: colors.frame, borderRadius: radius },
  words: { maxWidth: 360 },
}));
