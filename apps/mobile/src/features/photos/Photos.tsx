import { useQuery } from '@tanstack/react-query';
import { photosApi } from '@taxi/domain/api/photos';
import type { Photo } from '@taxi/domain/photos/photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail, UnsentThumbnail } from '@/parts/Thumbnail';
import { additionKeys, allPages, useOnline, useOutgoing } from '@/sync';
import { Badge, Column, ErrorBanner, makeStyles, Row, Text, Touchable } from '@/ui';
import { PhotoSheet } from './PhotoSheet';

/** A job's photos, and those on their way to it. With none, it takes no room. */
export function Photos({ jobId }: { jobId: string }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const query = useQuery({
    queryKey: additionKeys.photos(jobId),
    queryFn: () => allPages<Photo>(photosApi.list, {}, { id: jobId }),
  });
  const photos = query.data ?? [];
  const unsent = useOutgoing(jobId).flatMap(({ content, refusal }) =>
    content.kind === 'photo' ? { ...content, refusal } : [],
  );
  const hasFailed = useOnline() && query.isLoadingError;
  const [openId, open] = useState<string>();
  const opened = photos.find(({ id }) => id === openId);
  if (photos.length + unsent.length === 0 && !hasFailed) return null;

  return (
    <Column gap="xs" role="group" aria-label={t('title')}>
      <Text variant="label" color="textMuted">
        {t('title')}
      </Text>
      {hasFailed && <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />}
      <Row wrap align="flex-start">
        {photos.map(({ id, authorName, thumbnail }, index) => (
          <Touchable
            key={id}
            aria-label={t('open', { number: index + 1, name: authorName })}
            onPress={() => open(id)}
          >
            <Thumbnail base64={thumbnail} />
          </Touchable>
        ))}
        {unsent.map(({ pictureKey, refusal }) => (
          <Touchable key={pictureKey} href="/not-sent">
            <UnsentThumbnail pictureKey={pictureKey} />
            <Column style={styles.state}>
              <Badge tone={refusal ? 'danger' : 'warning'} label={t(refusal ? 'refused' : 'waiting')} />
            </Column>
          </Touchable>
        ))}
      </Row>
      {opened && <PhotoSheet photo={opened} among={photos} onShow={open} />}
    </Column>
  );
}

const useStyles = makeStyles(() => ({ state: { position: 'absolute', left: 0, right: 0, bottom: 0 } }));
