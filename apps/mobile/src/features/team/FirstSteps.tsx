import { useMutation } from '@tanstack/react-query';
import { membersApi } from '@taxi/domain/api/orgs';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { api, refreshMe, useMember } from '@/sync';
import { Button, Column, Icon, makeStyles, Row, Text, toastError } from '@/ui';
import { InviteSheet } from './InviteSheet';
import { LinkCode } from './LinkCode';
import { refresh, useInvites } from './queries';
import { useFirstSteps } from './use-first-steps';
import { VehicleSheet } from './VehicleSheet';

/** Leads a new provider from an empty Inbox to the first job. */
export function FirstSteps() {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const { id } = useMember();
  const { hasVehicle = false, hasDriver = false, hasLink = false } = useFirstSteps() ?? {};
  const invited = useInvites().data?.find(({ role }) => role === 'driver');
  const [sheet, setSheet] = useState<'vehicle' | 'invite' | null>(null);
  const startDriving = useMutation({
    mutationFn: () => api(membersApi.update, { params: { id }, body: { drives: true } }),
    onSuccess: () => Promise.all([refresh('members'), refreshMe()]),
    onError: toastError,
  });

  return (
    <ScrollView contentContainerStyle={styles.guide}>
      <Column gap="xs" style={styles.introduction}>
        <Text variant="title" level={2}>
          {t('firstSteps.title')}
        </Text>
        <Text color="textMuted">{t('firstSteps.lead')}</Text>
      </Column>
      <Step number={1} isDone={hasVehicle} title={t('firstSteps.vehicle')} hint={t('firstSteps.vehicleHint')}>
        <Row>
          <Button variant="primary" label={t('vehicles.add')} onPress={() => setSheet('vehicle')} />
        </Row>
      </Step>
      <Step
        number={2}
        isDone={hasDriver}
        title={t('firstSteps.driver')}
        hint={invited ? t('firstSteps.driverInvited', { email: invited.email }) : t('firstSteps.driverHint')}
      >
        <Row wrap>
          <Button
            variant={hasVehicle && !invited ? 'primary' : 'secondary'}
            label={t('firstSteps.invite')}
            onPress={() => setSheet('invite')}
          />
          <Button
            label={t('firstSteps.iDrive')}
            loading={startDriving.isPending}
            onPress={() => startDriving.mutate()}
          />
        </Row>
      </Step>
      <Step number={3} isDone={hasLink} title={t('firstSteps.link')} hint={t('links.codeHint')}>
        <LinkCode />
      </Step>
      {sheet === 'vehicle' && <VehicleSheet onClose={() => setSheet(null)} />}
      {sheet === 'invite' && <InviteSheet onClose={() => setSheet(null)} />}
    </ScrollView>
  );
}

interface StepProps {
  number: number;
  isDone: boolean;
  title: string;
  hint: string;
  children: ReactNode;
}

function Step({ number, isDone, title, hint, children }: StepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start" style={styles.step}>
      {isDone ? (
        <View role="img" aria-label={t('done')} style={[styles.marker, styles.doneMarker]}>
          <Icon as={Check} color="success" />
        </View>
      ) : (
        <View style={styles.marker}>
          <Text variant="heading" color="accent" allowFontScaling={false}>
            {number}
          </Text>
        </View>
      )}
      <Column grow gap="sm" style={styles.words}>
        <Text variant="heading" color={isDone ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {!isDone && (
          <>
            <Text color="textMuted">{hint}</Text>
            {children}
          </>
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  guide: { maxWidth: 600, padding: gutter },
  introduction: { paddingBottom: space.lg },
  step: { paddingVertical: space.lg, borderTopWidth: 1, borderColor: colors.rule },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.frame,
    borderRadius: radius,
  },
  doneMarker: { backgroundColor: colors.successFill },
  words: { paddingTop: space.xs },
}));
