import { MembersOnly } from '@/shell/guards';
import { Shell } from '@/shell/Shell';

export { CrashScreen as ErrorBoundary } from '@/shell/fallbacks';

export default function MainLayout() {
  return (
    <MembersOnly>
      <Shell />
    </MembersOnly>
  );
}
