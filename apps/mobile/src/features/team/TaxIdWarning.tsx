import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui';
import { looksMistyped } from './tax-id';

export function TaxIdWarning({ taxId }: { taxId: string }) {
  const { t } = useTranslation('team');
  return looksMistyped(taxId) ? <Banner tone="warning" message={t('company.taxIdWarning')} /> : null;
}
