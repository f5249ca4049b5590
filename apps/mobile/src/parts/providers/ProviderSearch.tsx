import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '@/ui';

export function ProviderSearch(props: Partial<InputProps>) {
  const { t } = useTranslation('directory');
  const label = props.label ?? t('find');
  return <Input hideLabel kind="search" icon={Search} placeholder={label} {...props} label={label} />;
}
