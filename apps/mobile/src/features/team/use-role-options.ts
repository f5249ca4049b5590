import { ROLES_OF } from '@taxi/domain/orgs/membership';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';

/** The roles that this company can give. */
export function useRoleOptions() {
  const { t } = useTranslation();
  const type = useMember().role === 'operator' ? 'assistance' : 'provider';
  return ROLES_OF[type].map((role) => ({ value: role, label: t(`role.${role}`) }));
}
