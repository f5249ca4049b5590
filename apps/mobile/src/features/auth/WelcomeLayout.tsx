import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chequer } from '@/ui/display/Chequer';
import { Text } from '@/ui/display/Text';
import { Wordmark } from '@/ui/display/Wordmark';
import { useDocumentTitle } from '@/ui/layout/document-title';
import { Column } from '@/ui/layout/stacks';
import { makeStyles, ThemeProvider, useLayout } from '@/ui/theme/theme';
import { TaxiDrawing } from './TaxiDrawing';

interface WelcomeLayoutProps {
  title: string;
  lead?: string;
  children: ReactNode;
}

/** Enough squares to cross the widest window; the rest are cut off. */
const BAND_COLUMNS = 120;

/** The frame of the screens that come before membership: the livery on one side, a form on the other. */
export function WelcomeLayout({ title, lead, children }: WelcomeLayoutProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useDocumentTitle(title);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.window,
        isDesk && styles.deskWindow,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
      ]}
    >
      <ThemeProvider scheme="dark">
        <View role="banner" style={[styles.livery, isDesk && styles.deskLivery]}>
          <View style={isDesk ? styles.deskMargins : styles.margins}>
            <Wordmark />
          </View>
          {isDesk && (
            <Column grow justify="flex-end">
              <Column grow gap="lg" justify="center" style={styles.deskMargins}>
                <Text variant="display" style={styles.slogan}>
                  {t('slogan')}
                </Text>
                <Text color="textMuted" style={styles.pitch}>
                  {t('pitch')}
                </Text>
              </Column>
              <TaxiDrawing />
            </Column>
          )}
          <Chequer columns={BAND_COLUMNS} cell={isDesk ? 20 : 10} />
        </View>
      </ThemeProvider>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        style={styles.page}
        contentContainerStyle={[styles.scrolled, { paddingBottom: bottom }]}
      >
        <Column gap="xl" style={styles.form}>
          <Column gap="sm">
            <Text variant="display" level={1}>
              {title}
            </Text>
            {lead && <Text color="textMuted">{lead}</Text>}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  window: { flex: 1 },
  deskWindow: { flexDirection: 'row' },
  livery: { overflow: 'hidden' },
  deskLivery: { flex: 1 },
  margins: { padding: gutter },
  deskMargins: { paddingHorizontal: space.xxxl, paddingVertical: space.xxl },
  slogan: { fontSize: 56, lineHeight: 58, letterSpacing: -1.8, maxWidth: 430 },
  pitch: { fontSize: 17, lineHeight: 26, maxWidth: 460 },
  page: { flex: 1, backgroundColor: colors.surface },
  scrolled: { flexGrow: 1, alignItems: 'center', justifyContent: size === 'phone' ? 'flex-start' : 'center' },
  form: { width: '100%', maxWidth: 460, paddingHorizontal: gutter, paddingVertical: space.xxl },
}));
