import { Slot } from 'expo-router';
import { AppProviders } from '@/shell/AppProviders';

export default function RootLayout() {
  return (
    <AppProviders>
      <Slot />
    </AppProviders>
  );
}
