import type { Outgoing } from '@taxi/client/outbox/outbox';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { hasCamera, type PhotoSource } from '@/platform/photos';
import { Button, toastError, type ButtonProps } from '@/ui';
import { addPhotos } from './add-photos';

type Props = Partial<Pick<ButtonProps, 'label' | 'style'>> & {
  job: Outgoing['job'];
  /** Offers only the camera, where there is one. */
  isBrief?: boolean;
};

const ICONS = { camera: Camera, files: ImagePlus };

export function PhotoButton({ job, isBrief, label, style }: Props) {
  const { t } = useTranslation('photos');
  const sources: PhotoSource[] = hasCamera ? ['camera', 'files'] : ['files'];
  return sources
    .slice(0, isBrief ? 1 : undefined)
    .map((source, index) => (
      <Button
        key={source}
        style={style}
        icon={ICONS[source]}
        label={index === 0 ? (label ?? t('add')) : t('choose')}
        onPress={() => addPhotos(job, source).catch(toastError)}
      />
    ));
}
