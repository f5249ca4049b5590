import type { Vehicle } from '@taxi/domain/orgs/model';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '@/sync';
import { Badge, Button, Column, EmptyState, ListRow, Plate, QueryPart, Section } from '@/ui';
import { Roster } from './Roster';
import { VehicleSheet } from './VehicleSheet';

export function VehiclesSection() {
  const { t } = useTranslation(['team', 'job', 'common']);
  const vehicles = useVehicles();
  const [editing, setEditing] = useState<{ vehicle?: Vehicle } | null>(null);
  const seatsOf = ({ seats }: Vehicle) => t('common:seats', { count: seats });
  return (
    <Section
      title={t('vehicles.title')}
      action={<Button icon={Plus} label={t('vehicles.add')} onPress={() => setEditing({})} />}
    >
      <QueryPart query={vehicles}>
        {(all) => (
          <Column>
            {all.length === 0 && (
              <EmptyState icon={CarTaxiFront} title={t('vehicles.none')} message={t('vehicles.noneHint')} />
            )}
            <Roster
              items={all}
              searchLabel={t('vehicles.search')}
              searchText={({ plate, model }) => `${plate} ${model}`}
            >
              {(vehicle) => (
                <ListRow
                  key={vehicle.id}
                  leading={<Plate plate={vehicle.plate} />}
                  title={vehicle.model || seatsOf(vehicle)}
                  subtitle={[
                    ...(vehicle.model ? [seatsOf(vehicle)] : []),
                    ...vehicle.equipment.map((item) => t(`job:need.${item}`)),
                  ].join(' · ')}
                  trailing={
                    vehicle.active ? (
                      <Badge tone="success" label={t('active')} />
                    ) : (
                      <Badge label={t('inactive')} />
                    )
                  }
                  onPress={() => setEditing({ vehicle })}
                />
              )}
            </Roster>
          </Column>
        )}
      </QueryPart>
      {editing && <VehicleSheet vehicle={editing.vehicle} onClose={() => setEditing(null)} />}
    </Section>
  );
}
