import { downloaded } from '@/shell/downloads';

export default downloaded('office', 'AccountsScreen');
