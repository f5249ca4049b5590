import { useQuery } from '@tanstack/react-query';
import { photosApi } from '@taxi/domain/api/photos';
import { MINUTE } from '@taxi/domain/common/time';
import { mayRemovePhoto, type Photo } from '@taxi/domain/photos/photo';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { useFormat } from '@/i18n/use-format';
import { jpegSource } from '@/parts/Thumbnail';
import { shareFile } from '@/platform/share';
import { additionKeys, api, apiFile, refetchAfterChange, useMember } from '@/sync';
import { Button, Column, ConfirmButton, ErrorBanner, IconButton, Row, Sheet, toastError } from '@/ui';
import type { ApiFile } from '@taxi/client/http/client';

type Props = { photo: Photo; among: Photo[]; onShow: (photoId: string | undefined) => void };

const SHARE_OF_WINDOW = 0.6;

const withBase64 = (file: ApiFile) => ({ ...file, base64: z.util.uint8ArrayToBase64(file.bytes) });

export function PhotoSheet({ photo, among, onShow }: Props) {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const member = useMember();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const params = { id: photo.jobId, photoId: photo.id };
  const {
    data: file,
    error,
    refetch,
  } = useQuery({
    queryKey: ['photo', photo.id],
    queryFn: ({ signal }) => apiFile(photosApi.get, { params }, { signal }).then(withBase64),
    staleTime: 'static',
    gcTime: MINUTE,
  });
  const index = among.indexOf(photo);
  const [previous, next] = [among[index - 1], among[index + 1]];
  const title = t('position', { number: index + 1, total: among.length });

  async function remove() {
    await api(photosApi.remove, { params });
    await refetchAfterChange(additionKeys.photos(photo.jobId));
  }
  const save = () =>
    file &&
    shareFile({ bytes: file.bytes, mimeType: file.contentType, name: `${photo.id}.jpg` }).catch(toastError);

  return (
    <Sheet
      width="wide"
      title={title}
      subtitle={`${photo.authorName} · ${format.dateTime(photo.at)}`}
      onClose={() => onShow(undefined)}
    >
      {error && <ErrorBanner error={error} onRetry={() => void refetch()} />}
      <Image
        accessible
        aria-label={title}
        source={jpegSource(file?.base64 ?? photo.thumbnail)}
        resizeMode="contain"
        style={{ width: '100%', aspectRatio: photo.width / photo.height, maxHeight }}
      />
      <Row wrap>
        {among.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('previous')}
              disabled={!previous}
              onPress={() => onShow(previous?.id)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('next')}
              disabled={!next}
              onPress={() => onShow(next?.id)}
            />
          </>
        )}
        <Column grow />
        {mayRemovePhoto(member, photo) && (
          <ConfirmButton
            variant="ghost"
            label={t('remove')}
            question={t('removeQuestion')}
            consequence={t('removeConsequence')}
            onConfirm={remove}
          />
        )}
        <Button label={t('save')} disabled={!file} onPress={save} />
      </Row>
    </Sheet>
  );
}
