import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, makeStyles } from '@/ui';
import { Signature } from '@/parts/job/Signature';
import { SigningWindow } from './SigningWindow';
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
      <Column gap="sm">
        {!!value && (
          <Column style={styles.preview}>
            <Signature path={value} />
          </Column>
        )}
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

const useStyles = makeStyles(() => ({ preview: { maxWidth: 480 } }));
