import { downloaded, WhenDownloaded } from '@/shell/downloads';
import { NewcomersOnly } from '@/shell/guards';

const OnboardingScreen = downloaded('newcomer', 'OnboardingScreen');

export default function OnboardingRoute() {
  return (
    <NewcomersOnly>
      <WhenDownloaded>
        <OnboardingScreen />
      </WhenDownloaded>
    </NewcomersOnly>
  );
}
