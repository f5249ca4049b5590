import { hasAccount } from '@taxi/domain/orgs/membership';
import type { Member } from '@taxi/domain/orgs/model';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreachable } from '@/parts/use-unreachable';
import { useMember, useMembers, useVehicles } from '@/sync';
import { Avatar, Badge, Button, Column, ListRow, Plate, QueryPart, Row, Section, useLayout } from '@/ui';
import { AddDriverSheet } from './AddDriverSheet';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { OpenInvites } from './OpenInvites';
import { Roster } from './Roster';

export function MembersSection() {
  const { t } = useTranslation(['team', 'dispatch']);
  const isProvider = useMember().role !== 'operator';
  const [isAdding, setAdding] = useState(false);
  const members = useMembers();
  const [isInviting, setInviting] = useState(false);
  const [editing, setEditing] = useState<Member | null>(null);
  return (
    <Section
      title={t('members.title')}
      action={<Button icon={UserPlus} label={t('invite.open')} onPress={() => setInviting(true)} />}
    >
      <QueryPart query={members}>
        {(all) => (
          <Column>
            <Roster
              items={all}
              searchLabel={t('members.search')}
              searchText={({ displayName, email, phone }) => `${displayName} ${email} ${phone}`}
            >
              {(member) => <MemberRow key={member.id} member={member} onPress={() => setEditing(member)} />}
            </Roster>
            <OpenInvites />
            {isProvider && (
              <ListRow title={t('dispatch:driver.add')} icon={Plus} onPress={() => setAdding(true)} />
            )}
          </Column>
        )}
      </QueryPart>
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
      {isAdding && <AddDriverSheet onClose={() => setAdding(false)} />}
      {editing && <MemberSheet member={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation(['team', 'dispatch', 'common']);
  const { data: vehicles } = useVehicles(useMember().role !== 'operator');
  const vehicle = vehicles?.find(({ id }) => id === member.defaultVehicleId);
  const { isPhone } = useLayout();
  const unreachable = useUnreachable();
  const Stack = isPhone ? Column : Row;
  const facts = [
    t(`common:role.${member.role}`),
    member.role === 'dispatcher' && member.drives && t('common:role.driver'),
    member.isAdmin && t('members.admin'),
    hasAccount(member) ? unreachable(member.id) : t('dispatch:driver.noApp'),
  ];
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={[facts.filter(Boolean).join(' · '), member.phone]
        .filter(Boolean)
        .join(isPhone ? '\n' : ' · ')}
      onPress={onPress}
      trailing={
        <Stack gap="xs" align={isPhone ? 'flex-end' : 'center'}>
          {member.onDuty && <Badge tone="success" label={t('members.onDuty')} />}
          {member.active && vehicle && <Plate plate={vehicle.plate} />}
          {!member.active && <Badge label={t('inactive')} />}
        </Stack>
      }
    />
  );
}
