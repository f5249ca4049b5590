import { downloaded } from '@/shell/downloads';

export default downloaded('member', 'MyJobsScreen');
