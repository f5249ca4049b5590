export { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
