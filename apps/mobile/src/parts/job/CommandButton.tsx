import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Euro from 'lucide-react-native/icons/euro';
import FileDown from 'lucide-react-native/icons/file-down';
import Forward from 'lucide-react-native/icons/forward';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Signpost from 'lucide-react-native/icons/signpost';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { isProxy } from '@taxi/domain/jobs/actions';
import { isBooking } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { useRouteSheet } from './use-route-sheet';
import { refreshMe, useMember, useOnline } from '@/sync';
import { Button, IconButton, toast, useLayout, useShortcut, type ButtonProps, type IconSource } from '@/ui';
import type { Command } from './commands';
import { openJobSheet, type SheetKind } from './open-sheet';
import { useJobWrite } from './use-job-write';

const LOOKS: Record<Command, { icon?: IconSource; key?: string; worksOffline?: true }> = {
  take: { key: 't' },
  accept: { key: 'a' },
  reject: { key: 'r' },
  assign: { key: 'a' },
  reassign: { icon: UserRound, key: 'a' },
  nameDriver: { icon: UserRound, key: 'a' },
  forward: { icon: Forward, key: 'f' },
  noTaxiNeeded: {},
  print: { icon: Printer, key: 'p', worksOffline: true },
  pencil: { icon: Pencil },
  promise: { icon: Clock },
  changeVehicle: { icon: Car, key: 'v' },
  clientMoved: { icon: MapPin },
  proposeDestination: { icon: Signpost },
  undo: { icon: Undo2 },
  setStepTime: { icon: Clock },
  handBack: { icon: Hand, worksOffline: true },
  askForCorrection: { icon: Pencil },
  addCharge: { icon: Euro },
  namePrice: { icon: Euro },
  editCompletion: { icon: Pencil, key: 'e' },
  edit: { icon: Pencil, key: 'e' },
  sharePdf: { icon: FileDown, worksOffline: true },
  copy: { icon: Copy, worksOffline: true },
  returnTrip: { icon: Undo2, worksOffline: true },
  requestCancel: { icon: Ban, key: 'c' },
  cancel: { icon: Ban, key: 'c' },
};

function useCommand(command: Command, job: Job) {
  const { t } = useTranslation('job');
  const { role, onDuty } = useMember();
  const { isPhone } = useLayout();
  const { write, isWriting } = useJobWrite(job);
  const routeSheet = useRouteSheet();

  const sheet = (kind: SheetKind) => () => openJobSheet(kind, job);
  const startFrom = (param: string) => () =>
    router.push({ pathname: '/requests/new', params: { [param]: job.id } });
  const actions: Record<Command, () => unknown> = {
    async accept() {
      const accepted = await write(jobsApi.advance, { toStatus: 'accepted' });
      if (accepted) openJobSheet(role === 'operator' ? 'nameDriver' : 'assign', accepted);
    },
    async take() {
      if (!(await write(jobsApi.take, {}))) return;
      // Taking a job has put them on duty.
      if (!onDuty) refreshMe().catch(console.warn);
      // With a phone in hand and a client waiting, the next thing to do is to set off.
      if (isPhone && !isBooking(job)) router.navigate('/my-jobs');
      else toast.success(t('taken'));
    },
    reject: sheet('reject'),
    assign: sheet('assign'),
    reassign: sheet('assign'),
    nameDriver: sheet('nameDriver'),
    forward: sheet('forward'),
    noTaxiNeeded: () => write(jobsApi.noTaxiNeeded, {}),
    pencil: sheet('pencil'),
    promise: sheet('promise'),
    changeVehicle: sheet('changeVehicle'),
    clientMoved: sheet('clientMoved'),
    proposeDestination: sheet('proposeDestination'),
    undo: sheet('undo'),
    setStepTime: sheet('setStepTime'),
    handBack: sheet('handBack'),
    askForCorrection: sheet('askForCorrection'),
    addCharge: sheet('addCharge'),
    namePrice: sheet('namePrice'),
    requestCancel: sheet('requestCancel'),
    cancel: sheet(role === 'dispatcher' ? 'cancel' : 'withdraw'),
    print: () => routeSheet.print(job),
    sharePdf: () => routeSheet.sharePdf(job),
    edit: () => router.push(`/jobs/${job.id}/edit`),
    editCompletion: () => router.push(`/jobs/${job.id}/completion`),
    copy: startFrom('copy'),
    returnTrip: startFrom('returnTrip'),
  };
  return { run: () => void actions[command](), isRunning: isWriting || routeSheet.busy };
}

type Props = Pick<ButtonProps, 'variant' | 'size' | 'listed' | 'style'> & {
  command: Command;
  job: Job;
  /** Only the open job answers the keyboard, not every row. */
  withShortcut?: boolean;
  iconOnly?: boolean;
};

/** False around a job that is still on show after leaving its list: a key meant for the list must not act on it. */
export const AnswersKeys = createContext(true);

export function CommandButton({ command, job, withShortcut, iconOnly, ...button }: Props) {
  const { t } = useTranslation('job');
  const { run, isRunning } = useCommand(command, job);
  const { icon, key, worksOffline } = LOOKS[command];
  const isEnabled = useOnline() || worksOffline === true;
  const isForProvider = isProxy(useMember(), job) && (command === 'accept' || command === 'reject');
  const label = isForProvider
    ? t(`record.${command}`, { ns: 'jobLink' })
    : t(command === 'take' && job.status === 'accepted' ? 'action.takeAccepted' : `action.${command}`);
  const shortcut = use(AnswersKeys) && withShortcut ? key : undefined;
  useShortcut(shortcut ?? '', label, run, { enabled: isEnabled && shortcut !== undefined });
  if (iconOnly && icon) return <IconButton icon={icon} label={label} style={button.style} onPress={run} />;
  return (
    <Button
      {...button}
      label={label}
      icon={icon}
      keyHint={shortcut?.toUpperCase()}
      disabled={!isEnabled}
      loading={isRunning}
      onPress={run}
    />
  );
}
