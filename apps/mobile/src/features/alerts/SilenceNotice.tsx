import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useNeedsClickToRing } from '@/platform/ring';
import { Badge, useLayout } from '@/ui';

/** It sits in the header, so that its going moves nothing under the click that ends it. */
export function SilenceNotice() {
  const { t } = useTranslation('alerts');
  const { isDesk } = useLayout();
  if (!useNeedsClickToRing()) return null;
  return <Badge tone="warning" icon={VolumeX} label={t(isDesk ? 'silent.desk' : 'silent.touch')} />;
}
