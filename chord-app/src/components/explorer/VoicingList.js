import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { bassOf } from '../../engine';
import { useScreenShape } from '../../utils/useScreenShape';
import LockedRow from './LockedRow';
import { useReadyRows } from './useReadyRows';
import VoicingRow from './VoicingRow';

// The least that a row, and all that is not rows, take of the screen's height.
const ROW_HEIGHT = 100;
const FRAME_HEIGHT = 350;

/** The Explorer's rows, and after them a placeholder for each that is locked. */
export default function VoicingList({
  rows,
  lockedCount = 0,
  shown,
  inUse,
  homeId,
  range,
  onShow,
  onUse,
}) {
  const { wide, height } = useScreenShape();
  const columns = wide ? 2 : 1;
  const linesInView = Math.max(1, Math.ceil((height - FRAME_HEIGHT) / ROW_HEIGHT));
  const lockedRanks = Array.from({ length: lockedCount }, (_, index) => rows.length + index + 1);
  const mixesBasses = rows.some(({ chord }) => bassOf(chord) !== bassOf(rows[0].chord));
  const items = [...rows, ...lockedRanks];

  const list = useRef(null);
  const onViewableItemsChanged = useReadyRows(rows);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const renderRow = ({ item }) => (
    <View style={[styles.cell, wide && styles.half]}>
      {item.voicing ? (
        <VoicingRow
          row={item}
          isHome={item.voicing.id === homeId}
          isShown={item === shown}
          isInUse={item === inUse}
          showSymbol={mixesBasses}
          low={range[0]}
          high={range[1]}
          onShow={onShow}
          onUse={onUse}
        />
      ) : (
        <LockedRow rank={item} />
      )}
    </View>
  );

  return (
    <FlatList
      ref={list}
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={(_, index) => `${index}`}
      renderItem={renderRow}
      initialNumToRender={linesInView}
      maxToRenderPerBatch={2}
      // A change of family redraws every row that is kept, so few are kept out of view.
      windowSize={2}
      onViewableItemsChanged={onViewableItemsChanged}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md - SPACE.xs, paddingBottom: SPACE.xs },
  cell: { flexDirection: 'row', padding: SPACE.xs },
  half: { width: '50%' },
});
