import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonDefaults, IconButton } from '../controls/Button';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles, useLayout } from '../theme/theme';
import { BottomPanel } from './BottomPanel';
import { BrowserExits } from './BrowserExits';
import { DialogPanel } from './DialogPanel';
import { Dismissal } from './dismissal';
import { Overlay } from './Overlay';
import { TapShield } from './TapShield';
import type { PanelProps } from './types';

interface SheetProps {
  /** Children are mounted only while it is open, so a form inside starts afresh. */
  open?: boolean;
  onClose: () => void;
  /** False keeps a swipe or a stray tap beside it from closing it, for when that would lose something. */
  dismissible?: boolean;
  /** `wide` has room for two columns or a map, and `narrow` for a calendar. A phone's sheet is as wide as the phone. */
  width?: PanelProps['width'];
  title: string;
  subtitle?: string;
  /** The buttons, main one last. They stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const DIALOG_BUTTONS = {};
const PHONE_BUTTONS = { size: 'large', style: { flexGrow: 1, flexShrink: 1 } } as const;

/** A bottom sheet on a phone, a dialog in a wide window. Escape and Back close it. */
export function Sheet({
  open = true,
  dismissible = true,
  width,
  onClose,
  title,
  subtitle,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  if (!open) return null;

  const Panel = isWide ? DialogPanel : BottomPanel;
  const header = (
    <Row align="flex-start" style={styles.header}>
      <Column grow style={styles.titles}>
        <Text variant={isWide ? 'title' : 'figure'} level={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </Row>
  );
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Panel
        onClose={onClose}
        dismissible={dismissible}
        width={width}
        header={header}
        footer={
          footer && (
            <Row wrap justify="flex-end" style={styles.footer}>
              <ButtonDefaults value={isWide ? DIALOG_BUTTONS : PHONE_BUTTONS}>{footer}</ButtonDefaults>
            </Row>
          )
        }
      >
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </Panel>
      {!isWide && <TapShield />}
      {dismissible && <Dismissal onClose={onClose} />}
      <BrowserExits dismissible={dismissible} onClose={onClose} />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  header: { paddingLeft: gutter, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  titles: { paddingTop: size === 'desk' ? space.xs : space.sm, gap: space.xxs },
  content: { paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: gutter },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
