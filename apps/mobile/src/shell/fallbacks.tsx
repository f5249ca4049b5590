import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '@/i18n/error-text';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/feedback/states';
import { useDocumentTitle } from '@/ui/layout/document-title';
import { Row } from '@/ui/layout/stacks';
import { makeStyles } from '@/ui/theme/theme';

export function NotFoundScreen() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  useDocumentTitle(t('notFound.title'));
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon={Signpost}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={<Button variant="primary" label={t('notFound.home')} href="/" />}
      />
    </View>
  );
}

/** Takes the place of a screen that threw while drawing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon={CircleAlert}
        title={t('common:loadFailed')}
        message={errorText(error)}
        action={
          <Row wrap>
            <Button label={t('common:retry')} onPress={retry} />
            <Button label={t('notFound.home')} href="/" />
          </Row>
        }
      />
    </View>
  );
}

export function NotDownloadedScreen({ retry }: { retry: () => void }) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon={CircleAlert}
        title={t('common:loadFailed')}
        message={t('notDownloaded')}
        action={<Button variant="primary" label={t('common:retry')} onPress={retry} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.surface } }));
