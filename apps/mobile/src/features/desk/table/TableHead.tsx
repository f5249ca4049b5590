import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/ui';
import { useTableStyles } from './table-styles';
import { type ColumnName, readSort } from './table-view';
import { useHeading } from './use-viewer';

export function TableHead({ columns, sort }: { columns: ColumnName[]; sort: string | undefined }) {
  const styles = useTableStyles();
  const headingOf = useHeading();
  const { column, isReversed } = readSort(sort);
  function sortBy(name: ColumnName) {
    const next = name === column && !isReversed ? `-${name}` : name;
    router.setParams({ sort: next === 'attention' ? undefined : next });
  }
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map((name) => (
        <View
          key={name}
          role="columnheader"
          {...(name === column && { 'aria-sort': isReversed ? 'descending' : 'ascending' })}
          style={styles[name]}
        >
          <Touchable onPress={() => sortBy(name)} style={styles.heading}>
            <Text variant="label" color={name === column ? 'text' : 'textMuted'} numberOfLines={1}>
              {headingOf(name)}
            </Text>
            {name === column && <Icon as={isReversed ? ArrowUp : ArrowDown} size={13} />}
          </Touchable>
        </View>
      ))}
    </View>
  );
}
