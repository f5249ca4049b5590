import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { NewcomersOnly } from '@/shell/guards';

export default function OnboardingRoute() {
  return (
    <NewcomersOnly>
      <OnboardingScreen />
    </NewcomersOnly>
  );
}
