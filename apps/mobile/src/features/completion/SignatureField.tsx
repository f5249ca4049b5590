import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Button, Column, Field, makeStyles, Row, Text } from '@/ui';
import { SignaturePad } from './SignaturePad';
import type { CompletionForm } from './use-completion-form';

export function SignatureField({ form }: { form: CompletionForm }) {
  const { t } = useTranslation('completion');
  const styles = useStyles();
  const { value, onChange } = useController({ control: form.control, name: 'signature' }).field;
  const [isSigning, setSigning] = useState(false);

  function finish(path: string) {
    onChange(path);
    setSigning(false);
  }

  return (
    <Field label={t('signature.label')} optional>
      <Column gap="sm" style={styles.preview}>
        {!!value && <SignaturePad path={value} />}
        <Button
          icon={PenLine}
          label={t(value ? 'signature.redo' : 'signature.add')}
          onPress={() => setSigning(true)}
        />
      </Column>
      {isSigning && <SigningWindow onDone={finish} onCancel={() => setSigning(false)} />}
    </Field>
  );
}

/** A window of its own: a sheet or a scrolling form would take the finger's strokes for its gestures. */
function SigningWindow({ onDone, onCancel }: { onDone: (path: string) => void; onCancel: () => void }) {
  const { t } = useTranslation(['completion', 'common']);
  const styles = useStyles();
  const [path, setPath] = useState('');
  return (
    <Modal
      aria-label={t('signature.label')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.window}>
        <Column gap="md" style={styles.content}>
          <Text variant="title" level={2}>
            {t('signature.title')}
          </Text>
          <SignaturePad path={path} onDraw={setPath} />
          <Row wrap>
            <Button variant="ghost" size="large" label={t('common:cancel')} onPress={onCancel} />
            <Button size="large" label={t('signature.clear')} disabled={!path} onPress={() => setPath('')} />
            <Button
              variant="primary"
              size="large"
              label={t('common:done')}
              style={styles.done}
              onPress={() => onDone(path)}
            />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  preview: { maxWidth: 420 },
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: gutter,
    backgroundColor: colors.surface,
  },
  // Narrow enough for its height to fit a phone on its side.
  content: { width: '100%', maxWidth: 600 },
  done: { flexGrow: 1 },
}));
