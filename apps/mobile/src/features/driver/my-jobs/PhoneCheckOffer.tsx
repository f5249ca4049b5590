import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Banner, Button, Row } from '@/ui';
import { useDriverPreferences } from '../preferences';

/** Offered to each driver on each device until they answer. */
export function PhoneCheckOffer() {
  const { t } = useTranslation('phoneCheck');
  const { id } = useMember();
  const hasAnswered = useDriverPreferences(({ checkOfferedTo }) => checkOfferedTo === id);
  if (hasAnswered) return null;

  const answer = () => useDriverPreferences.setState({ checkOfferedTo: id });
  function accept() {
    answer();
    router.navigate('/phone-check');
  }
  return (
    <Banner
      icon={Smartphone}
      title={t('offer.title')}
      message={t('offer.message')}
      action={
        <Row wrap justify="flex-end" style={{ flexShrink: 1 }}>
          <Button variant="ghost" label={t('offer.skip')} onPress={answer} />
          <Button label={t('title')} onPress={accept} />
        </Row>
      }
    />
  );
}
