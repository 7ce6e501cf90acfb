import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import ChordReadout from '../components/chord/ChordReadout';
import FamilyChips from '../components/chord/FamilyChips';
import Keyboard61 from '../components/chord/Keyboard61';
import LockedRow from '../components/explorer/LockedRow';
import VoicingRow from '../components/explorer/VoicingRow';
import Page from '../components/Page';
import { SPACE } from '../constants/tokens';
import { homeVoicing } from '../engine';
import { chooseFamily, pickVoicing, useCurrentChord, useExplorer } from '../stores/chordStore';
import { useLocks } from '../stores/gate';
import { playChord } from '../stores/playbackStore';
import { rangeOf } from '../utils/keyLayout';
import { useScreenShape } from '../utils/useScreenShape';
import { useStableCallback } from '../utils/useStableCallback';

// The least that a row, and all that is not rows, take of the screen's height.
const ROW_HEIGHT = 100;
const FRAME_HEIGHT = 340;

export default function ExplorerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { wide, height } = useScreenShape();
  const current = useCurrentChord();
  const { families, family, rows, lockedCount } = useExplorer(current.chord);
  const showHands = !useLocks()('handsAndDegrees');
  const [tapped, setTapped] = useState(null);
  const pushed = route.name === 'InsertExplorer';
  const columns = wide ? 2 : 1;

  const shown = rows.includes(tapped)
    ? tapped
    : (rows.find((row) => row.voicing.id === current.voicing.id) ?? rows[0]);
  const homeId = useMemo(() => homeVoicing(current.chord).id, [current.chord]);
  const range = useMemo(() => rangeOf(rows.map((row) => row.voicing)), [rows]);
  const lockedRanks = Array.from({ length: lockedCount }, (_, index) => rows.length + index + 1);

  const show = useStableCallback((row) => {
    playChord(row.voicing.notes);
    setTapped(row);
  });
  const pick = useStableCallback((row) => {
    if (!navigation.isFocused() || !pickVoicing(row, family)) return;
    if (pushed) navigation.goBack();
    else navigation.navigate('Builder');
  });

  const renderRow = ({ item }) => (
    <View style={[styles.cell, wide && styles.half]}>
      {item.voicing ? (
        <VoicingRow
          row={item}
          isHome={family === 'standard' && item.voicing.id === homeId}
          isShown={item === shown}
          showSymbol={rows.at(-1).chord !== rows[0].chord}
          showHands={showHands}
          low={range[0]}
          high={range[1]}
          onShow={show}
          onUse={pick}
        />
      ) : (
        <LockedRow rank={item} />
      )}
    </View>
  );

  return (
    <Page title={t('tabs.Explorer')} onBack={pushed && navigation.goBack}>
      <View style={styles.families}>
        <FamilyChips
          hideLabel
          scroll
          families={families}
          selected={family}
          onSelect={chooseFamily}
        />
      </View>
      <FlatList
        key={`${columns} ${family} ${homeId}`}
        data={[...rows, ...lockedRanks]}
        numColumns={columns}
        keyExtractor={(_, index) => `${index}`}
        renderItem={renderRow}
        initialNumToRender={Math.ceil((height - FRAME_HEIGHT) / ROW_HEIGHT)}
        maxToRenderPerBatch={4}
        contentContainerStyle={styles.list}
      />
      <ChordReadout chord={shown.chord} voicing={shown.voicing} />
      <Keyboard61 chord={shown.chord} voicing={shown.voicing} range={range} />
    </Page>
  );
}

const styles = StyleSheet.create({
  families: { paddingLeft: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  list: { paddingHorizontal: SPACE.md - SPACE.xs, paddingBottom: SPACE.xs },
  cell: { flexDirection: 'row', padding: SPACE.xs },
  half: { width: '50%' },
});
