import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/stacks';
import { Text } from '../display/Text';
import { makeStyles } from '../theme/theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already translated. It takes the hint's place. */
  error?: string;
  optional?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

/** The label above a control, and the hint or error below it, which has the id `noteId`. */
export function Field(props: FieldProps & { noteId?: string; children: ReactNode }) {
  const { label, hint, error, optional, grow, noteId, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" grow={grow}>
      <Row wrap align="baseline">
        <Text variant="smallStrong">{label}</Text>
        {optional && (
          <Text variant="small" color="textMuted">
            {t('optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Row id={noteId} role="alert" gap="xs">
          <Icon as={CircleAlert} size={14} color="danger" />
          <Text variant="small" color="danger" style={styles.note}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text id={noteId} variant="small" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const useStyles = makeStyles(() => ({ note: { flex: 1 } }));
