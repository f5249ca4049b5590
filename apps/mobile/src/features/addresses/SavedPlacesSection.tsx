import type { SavedPlace } from '@taxi/domain/addresses/saved-places';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Button, Column, ListRow, QueryPart, Section, Text } from '@/ui';
import { SavedPlaceSheet } from './SavedPlaceSheet';
import { useSavedPlaces } from './use-saved-places';

export function SavedPlacesSection() {
  return useMember().role === 'driver' ? null : <OfficePlaces />;
}

function OfficePlaces() {
  const { t } = useTranslation('addresses');
  const places = useSavedPlaces();
  const [editing, setEditing] = useState<{ place?: SavedPlace } | null>(null);
  return (
    <Section
      title={t('saved.title')}
      action={<Button icon={Plus} label={t('saved.add')} onPress={() => setEditing({})} />}
    >
      <QueryPart query={places}>
        {(all) => (
          <Column>
            {all.length === 0 && <Text color="textMuted">{t('saved.none')}</Text>}
            {all.map((place) => (
              <ListRow
                key={place.id}
                title={place.name}
                subtitle={place.address}
                onPress={() => setEditing({ place })}
              />
            ))}
          </Column>
        )}
      </QueryPart>
      {editing && <SavedPlaceSheet place={editing.place} onClose={() => setEditing(null)} />}
    </Section>
  );
}
