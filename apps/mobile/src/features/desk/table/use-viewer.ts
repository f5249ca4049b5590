import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useMembers } from '@/sync';
import { type ColumnName, type FilterName, type Viewer } from './table-view';

export function useViewer(): Viewer {
  const { id, role } = useMember();
  const { data: members } = useMembers();
  return useMemo(() => {
    const names = new Map<string | null, string>(members?.map((member) => [member.id, member.displayName]));
    return { id, isOperator: role === 'operator', nameOf: (memberId) => names.get(memberId) ?? '' };
  }, [id, role, members]);
}

export function useHeading() {
  const { t } = useTranslation('desk', { keyPrefix: 'column' });
  const { role } = useMember();
  return (name: ColumnName | FilterName) =>
    t(name !== 'with' ? name : role === 'operator' ? 'provider' : 'company');
}
