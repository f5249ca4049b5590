import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPriceOpen } from '@taxi/domain/jobs/changes/price';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import { stopsOf } from '@taxi/domain/jobs/stops';
import { AddressScrollView } from '@/features/addresses';
import { DraftNotice } from '@/parts/drafts';
import { SubmitButton } from '@/parts/SubmitButton';
import { useMember } from '@/sync';
import {
  Banner,
  Column,
  Fact,
  FormSkeleton,
  GhostBox,
  makeStyles,
  Row,
  TextField,
  useIsCramped,
  useLayout,
} from '@/ui';
import { DuplicateCaseWarning } from './DuplicateCaseWarning';
import { PastTimeSheet } from './PastTimeSheet';
import { PinSheet } from './PinSheet';
import { PlaceField } from './PlaceField';
import { QuoteSummary } from './QuoteSummary';
import { RoutePreview } from './RoutePreview';
import { StopFields } from './StopFields';
import { TripFields } from './TripFields';
import { useRequestForm, type RequestFormOptions } from './use-request-form';
import type { RequestControl, Stop } from './values';

type Props<Output> = RequestFormOptions<Output> & {
  submitLabel: string;
  /** The job whose return trip this is, which rightly has the same case. */
  outboundId?: string;
  /** The field that names the other party, which follows the five that have to be typed. */
  partyField?: (control: RequestControl) => ReactNode;
  /** A question that `save` is waiting on. */
  sheet?: ReactNode;
};

export function RequestForm<Output extends RequestDetails>({
  submitLabel,
  outboundId,
  partyField,
  sheet,
  ...options
}: Props<Output>) {
  const { t } = useTranslation(['requests', 'job', 'accounts', 'common']);
  const styles = useStyles();
  const { isDesk, isPhone } = useLayout();
  const { editing } = options;
  const { form, submit, pinnedStop, ...request } = useRequestForm(options);
  const control = form.control as RequestControl;
  const { isSubmitting, errors } = useFormState({ control });
  const isFinished = useWatch({ control, name: 'isFinished' });
  const isPhonedIn = useMember().role === 'dispatcher';
  // Half a phone's width has no room for a label and "Optional".
  const sharesLine = !useIsCramped() && !(isPhone && isPhonedIn);
  const Pair = sharesLine ? Row : Column;
  const reached = stopsOf(editing?.job ?? {}).filter(({ reachedAt }) => reachedAt);
  const placeField = (stop: Stop) => (
    <PlaceField
      control={control}
      stop={stop}
      onPin={(pin) => request.setPin(stop, pin)}
      onOpenMap={() => request.openMap(stop)}
      listRef={(list) => request.keepList(stop, list)}
    />
  );

  return (
    <Row grow align="stretch" style={styles.columns}>
      <Column style={isDesk ? styles.besideMap : styles.alone}>
        <AddressScrollView contentContainerStyle={styles.fields}>
          <DraftNotice {...request.keptDraft} />
          <TextField
            control={control}
            name="clientName"
            kind="name"
            label={t('job:field.clientName')}
            autoFocus={isDesk}
          />
          <Pair gap="md" align="stretch">
            <TextField
              control={control}
              name="clientPhone"
              kind="phone"
              label={t('job:field.clientPhone')}
              grow={sharesLine}
            />
            <TextField
              control={control}
              name="caseRef"
              kind="code"
              label={t('job:field.caseRef')}
              optional={isPhonedIn}
              grow={sharesLine}
            />
          </Pair>
          <DuplicateCaseWarning control={control} exceptJobId={editing?.job.id ?? outboundId} />
          {editing?.isPickupLocked ? (
            <Fact label={t('pickupLocked')}>{editing.job.pickupAddress}</Fact>
          ) : (
            placeField('pickup')
          )}
          <StopFields
            control={control}
            reached={reached.map(({ address }) => address)}
            placeField={placeField}
          />
          {partyField?.(control)}
          <TripFields
            control={control}
            isNew={!editing}
            isPriceOpen={!editing || isPriceOpen(editing.job)}
            usualZone={request.usualZone}
          />
        </AddressScrollView>
        <Column gap="sm" style={styles.footer}>
          {!isFinished && <QuoteSummary control={control} job={editing?.job} />}
          {request.unusedPickup !== null && (
            <Banner tone="warning" message={t('pickupNotMoved', { typed: request.unusedPickup })} />
          )}
          {errors.stops?.message && <Banner tone="danger" message={errors.stops.message} />}
          <SubmitButton
            size="large"
            label={isFinished ? t('accounts:finished.save') : submitLabel}
            loading={isSubmitting}
            onPress={submit}
          />
        </Column>
      </Column>
      {isDesk && <RoutePreview control={control} />}
      {request.pastTime && <PastTimeSheet {...request.pastTime.about} onAnswer={request.pastTime.answer} />}
      {sheet}
      {pinnedStop !== undefined && (
        <PinSheet
          key={pinnedStop}
          stop={pinnedStop}
          values={form.getValues()}
          onConfirm={(point) => request.confirmPin(pinnedStop, point)}
          onClose={request.closeMap}
        />
      )}
    </Row>
  );
}

export function RequestFormSkeleton() {
  const styles = useStyles();
  const { isDesk } = useLayout();
  return (
    <Row grow align="stretch" style={styles.columns}>
      <Column style={isDesk ? styles.besideMap : styles.alone}>
        <FormSkeleton />
      </Column>
      {isDesk && <GhostBox style={styles.alone} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  columns: { gap: 0 },
  alone: { flex: 1, minWidth: 0 },
  besideMap: { width: 580, borderRightWidth: 1, borderColor: colors.rule },
  fields: { gap: space.lg, padding: gutter },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
