import { needsPinConfirmation, type Precision } from '@taxi/domain/addresses/suggestion';
import Building from 'lucide-react-native/icons/building';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crosshair from 'lucide-react-native/icons/crosshair';
import History from 'lucide-react-native/icons/history';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, makeStyles, Text, Touchable, type IconSource } from '@/ui';
import { addressOf, type Place } from './place';

const ICONS: Record<Precision, IconSource> = {
  door: MapPin,
  coordinates: Crosshair,
  interpolated: MapPin,
  corner: Signpost,
  kilometre: Milestone,
  place: Landmark,
  approximate: Landmark,
  street: Signpost,
  town: Building,
};

export const optionId = (listId: string, index: number) => `${listId}-${index}`;

interface SuggestionListProps {
  id: string;
  label: string;
  places: readonly Place[];
  highlighted: number;
  onPick: (place: Place) => void;
}

export function SuggestionList({ id, label, places, highlighted, onPick }: SuggestionListProps) {
  const styles = useStyles();
  // React Native's types lack this role, which the web build passes on and phones ignore.
  const listbox = { role: 'listbox' as 'list' };
  return (
    <View id={id} aria-label={label} {...listbox}>
      {places.map((place, index) => (
        <Touchable
          key={`${place.label} ${place.lat} ${place.lng}`}
          id={optionId(id, index)}
          role="option"
          tabIndex={-1}
          aria-selected={index === highlighted}
          onPress={() => onPick(place)}
          style={[styles.option, index === highlighted && styles.highlighted]}
        >
          <PlaceOption place={place} />
        </Touchable>
      ))}
    </View>
  );
}

function PlaceOption({ place }: { place: Place }) {
  const { t } = useTranslation('addresses');
  const { precision, guess } = place;
  const icon = guess ? CircleQuestionMark : precision ? ICONS[precision] : History;
  const notes = [
    guess && t('guess'),
    precision && needsPinConfirmation(precision) && t(`precision.${precision}`),
  ];
  return (
    <>
      <Icon as={icon} size={16} color={guess ? 'warning' : 'textMuted'} />
      <Column grow>
        <Text variant="bodyStrong">{guess ? place.label : addressOf(place)}</Text>
        {notes.some(Boolean) && (
          <Text variant="small" color={guess ? 'warning' : 'textMuted'}>
            {notes.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, space }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: controlHeight,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  highlighted: { backgroundColor: colors.selected },
}));
