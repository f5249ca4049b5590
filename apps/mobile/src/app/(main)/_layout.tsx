import { downloaded, WhenDownloaded } from '@/shell/downloads';
import { MembersOnly } from '@/shell/guards';

export { CrashScreen as ErrorBoundary } from '@/shell/fallbacks';

const Shell = downloaded('member', 'Shell');
const OfficeRuntime = downloaded('office', 'OfficeRuntime');

export default function MainLayout() {
  return (
    <MembersOnly>
      <WhenDownloaded>
        <Shell forOffice={<OfficeRuntime />} />
      </WhenDownloaded>
    </MembersOnly>
  );
}
