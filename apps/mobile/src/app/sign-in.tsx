import { SignInScreen } from '@/features/auth/SignInScreen';
import { SignedOutOnly } from '@/shell/guards';

export default function SignInRoute() {
  return (
    <SignedOutOnly>
      <SignInScreen />
    </SignedOutOnly>
  );
}
