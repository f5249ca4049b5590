import type { Outgoing } from '@taxi/client/outbox/outbox';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/error-text';
import { UnsentThumbnail } from '@/parts/Thumbnail';
import { outbox } from '@/sync';
import { Banner, Button, ConfirmButton, Row, Text, toastError } from '@/ui';
import { UnsentItem } from './UnsentItem';
import { Waiting } from './Waiting';

/** A message or a photo that is waiting, or that the server turned down. */
export function UnsentAddition({ item }: { item: Outgoing }) {
  const { t } = useTranslation(['sync', 'messages', 'photos']);
  const { job, at, content, refusal } = item;
  const name =
    content.kind !== 'message' ? 'photos:add' : content.shared ? 'messages:message' : 'messages:note';
  return (
    <UnsentItem job={job} at={at} name={t(name)}>
      {content.kind === 'message' && <Text selectable>{content.text}</Text>}
      {content.kind === 'photo' && <UnsentThumbnail pictureKey={content.pictureKey} />}
      {refusal ? <Banner tone="danger" message={errorText(refusal)} /> : <Waiting />}
      {refusal && (
        <Row wrap>
          <Button
            label={t('notSent.reportAgain')}
            onPress={() => outbox().sendAgain(item).catch(toastError)}
          />
          <ConfirmButton
            variant="ghost"
            label={t('notSent.delete')}
            question={t('notSent.deleteQuestion')}
            consequence={t('notSent.nobodyHasIt')}
            onConfirm={() => outbox().discard(item)}
          />
        </Row>
      )}
    </UnsentItem>
  );
}
