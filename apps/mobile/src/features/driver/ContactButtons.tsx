import type { Job } from '@taxi/domain/jobs/model';
import { drivingTo } from '@taxi/domain/jobs/stops';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callPhone, navigateWith, navigationApps, type NavigationApp } from '@/platform/links';
import { Button, makeStyles, Row, Sheet, toast } from '@/ui';
import { useDriverPreferences } from './preferences';

/** Calls the client, and navigates to the pickup or, once the passenger is on board, to each stop and the destination. */
export function ContactButtons({ job }: { job: Job }) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const favourite = useDriverPreferences((preferences) => preferences.navigationApp);
  const [isChoosing, setChoosing] = useState(false);

  const explainIfUnopened = (opened: boolean) => opened || toast.error(t('contact.cannotOpen'));

  function navigate(navigationApp: NavigationApp) {
    setChoosing(false);
    useDriverPreferences.setState({ navigationApp });
    void navigateWith(navigationApp, drivingTo(job)).then(explainIfUnopened);
  }

  return (
    <Row wrap>
      <Button
        size="large"
        icon={Phone}
        label={t('contact.call')}
        aria-label={t('contact.callClient', { name: job.clientName })}
        style={styles.half}
        onPress={() => void callPhone(job.clientPhone).then(explainIfUnopened)}
      />
      <Button
        size="large"
        icon={Navigation}
        label={t('contact.navigate')}
        style={styles.half}
        onPress={() => (favourite ? navigate(favourite) : setChoosing(true))}
      />
      <Sheet
        open={isChoosing}
        title={t('contact.navigateWith')}
        subtitle={t('contact.remembered')}
        onClose={() => setChoosing(false)}
      >
        {navigationApps.map((app) => (
          <Button key={app} size="large" label={t(`contact.app.${app}`)} onPress={() => navigate(app)} />
        ))}
      </Sheet>
    </Row>
  );
}

// Side by side, until large text needs a line for each.
const useStyles = makeStyles(() => ({ half: { flexGrow: 1, minWidth: '48%' } }));
