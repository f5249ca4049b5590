import { useTranslation } from 'react-i18next';
import type { Member } from '@taxi/domain/orgs/model';
import { OptionList } from './OptionList';

type Props = { operators: Member[]; selectedId: string | null; onChange: (id: string | null) => void };

export function OwnerOptions({ operators, ...choice }: Props) {
  const { t } = useTranslation('desk');
  return (
    <OptionList
      {...choice}
      autoFocus
      label={t('owner.new')}
      options={operators}
      searchText={({ displayName }) => displayName}
      emptyMessage={t('owner.nobody')}
      describe={({ displayName, away }) => ({
        title: displayName,
        subtitle: away ? t('owner.away') : undefined,
      })}
    />
  );
}
