import { ScrollView } from 'react-native';
import { Column, ListRow, makeStyles, Text } from '@/ui';
import type { MapProps } from './types';

/** Stands in for a map that cannot be drawn. */
export function MarkerList({
  markers,
  onSelect,
  note,
}: Pick<MapProps, 'markers' | 'onSelect'> & { note?: string }) {
  const styles = useStyles();
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.list} contentContainerStyle={styles.content}>
      {note && (
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      )}
      {markers.map(({ id, label, caption, detail, color }) => (
        <ListRow
          key={id}
          title={label}
          subtitle={[detail, caption].filter(Boolean).join(' · ')}
          leading={<Column style={[styles.dot, { backgroundColor: color }]} />}
          onPress={onSelect && (() => onSelect(id))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  list: { flex: 1, backgroundColor: colors.sunken },
  // The right margin keeps clear of the map's buttons.
  content: { paddingLeft: gutter, paddingRight: 64, paddingVertical: space.md },
  dot: { width: 12, height: 12, borderRadius: 6 },
}));
