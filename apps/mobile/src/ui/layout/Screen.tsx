import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../controls/Button';
import { useDocumentTitle } from './document-title';
import { goBack } from './go-back';
import { useShortcut } from '../shortcuts/use-shortcut';
import { Column, Row } from './stacks';
import { Text } from '../display/Text';
import { makeStyles, useIsCramped, useLayout } from '../theme/theme';
import { LARGE_TYPE_GROWTH } from '../theme/typography';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when the screen was opened from a link. */
  back?: Href;
  /** Buttons at the end of the title's line. */
  actions?: ReactNode;
  /** Stays between the title and the content: tabs, filters or a banner, from edge to edge. */
  toolbar?: ReactNode;
  /** Stays at the bottom, within the thumb's reach and above the keyboard. */
  footer?: ReactNode;
  /** `form` and `page` scroll, with margins and a greatest width. `fill` leaves all that to a list or a map. */
  layout?: 'form' | 'page' | 'fill';
  children: ReactNode;
}

const CONTENT_WIDTHS = { form: 720, page: 1360, fill: undefined };

/** The frame of every signed-in screen. The shell around it looks after safe areas and the keyboard. */
export function Screen({
  title,
  subtitle,
  back,
  actions,
  toolbar,
  footer,
  layout = 'form',
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = { maxWidth: CONTENT_WIDTHS[layout] };
  const { isPhone, isDesk } = useLayout();
  const hasRoom = !isPhone && layout !== 'form';
  const wraps = useIsCramped() && !back;
  useDocumentTitle(title);
  useShortcut('Escape', t('back'), () => back && goBack(back), { enabled: !!back });
  return (
    <View style={styles.screen}>
      <Row wrap={wraps} style={[styles.header, !toolbar && styles.ruled]}>
        {back && (
          <IconButton icon={ArrowLeft} label={t('back')} style={styles.back} onPress={() => goBack(back)} />
        )}
        <Column grow={!wraps} style={wraps ? styles.wholeTitle : hasRoom && styles.titlesInLine}>
          <Text
            variant={isPhone && back ? 'figure' : 'title'}
            level={1}
            maxFontSizeMultiplier={LARGE_TYPE_GROWTH}
            numberOfLines={2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="small"
              color="textMuted"
              numberOfLines={1}
              style={hasRoom && styles.subtitleInLine}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {toolbar}
      {layout === 'fill' ? (
        <Column grow>{children}</Column>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isDesk && layout === 'page' && styles.deskPage, width]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[styles.footerContent, width]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 60, paddingHorizontal: gutter, paddingVertical: 6 },
  wholeTitle: { flexGrow: 1, flexShrink: 1 },
  titlesInLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  subtitleInLine: { flex: 1 },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.xl, padding: gutter, paddingBottom: space.xxl },
  // A section's button reaches up into this room.
  deskPage: { gap: space.xxl, paddingTop: space.xxl },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
  footerContent: { gap: space.sm, paddingHorizontal: gutter, paddingVertical: space.md },
}));
