export { MyJobsScreen as default } from '@/features/driver/my-jobs/MyJobsScreen';
