export { MyMonthScreen } from '@/features/billing/drivers/DriversScreen';
export { CompletionScreen } from '@/features/completion/CompletionScreen';
export { MyJobsScreen } from '@/features/driver/my-jobs/MyJobsScreen';
export { JobScreen } from '@/features/job/JobScreen';
export { NotSentScreen } from '@/features/offline';
export { PhoneCheckScreen } from '@/features/phone-check/PhoneCheckScreen';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
export { Shell } from '../Shell';
