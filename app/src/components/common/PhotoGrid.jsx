import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

const GUTTER = 3;

/** Lays its children out as rounded tiles of one shape. */
const PhotoGrid = ({ columns = 3, aspectRatio = 1, children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map(child => (
      <View
        key={child.key}
        // A hair under an even share, since rounding can push the last tile onto the next row.
        style={[styles.cell, { width: `${99.9 / columns}%` }]}
      >
        <View style={[styles.tile, { aspectRatio }]}>{child}</View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { padding: GUTTER },
  tile: {
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.border,
  },
});

export default PhotoGrid;
