import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChordReadout from '../components/chord/ChordReadout';
import FamilyChips from '../components/chord/FamilyChips';
import Keyboard61 from '../components/chord/Keyboard61';
import VoicingList from '../components/explorer/VoicingList';
import Page from '../components/Page';
import { SPACE } from '../constants/tokens';
import { chooseFamily, pickVoicing, useCurrentChord, useExplorer } from '../stores/chordStore';
import { playChord } from '../stores/playbackStore';
import { useStableCallback } from '../utils/useStableCallback';
import { useWhileFocused } from '../utils/useWhileFocused';

// Out of sight, the Explorer gets the Builder's chord ready between taps, so that it opens at once.
const CATCH_UP_MS = 150;

export default function ExplorerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const current = useWhileFocused(useCurrentChord(), CATCH_UP_MS);
  const { families, family, rows, lockedCount, homeId, range } = useExplorer(current.chord);
  const [tapped, setTapped] = useState(null);
  const pushed = route.name === 'InsertExplorer';
  const inUse = rows.find((row) => row.voicing.id === current.voicing.id);
  const shown = rows.includes(tapped) ? tapped : (inUse ?? rows[0]);

  const show = (row) => {
    playChord(row.voicing.notes);
    setTapped(row);
  };
  const pick = useStableCallback((row) => {
    if (!navigation.isFocused() || !pickVoicing(row, family)) return;
    if (pushed) navigation.goBack();
    else navigation.navigate('Builder');
  });

  return (
    <Page title={t('tabs.Explorer')} onBack={pushed && navigation.goBack}>
      <FamilyChips
        hideLabel
        scroll
        families={families}
        selected={family}
        onSelect={chooseFamily}
        style={styles.families}
      />
      <VoicingList
        rows={rows}
        lockedCount={lockedCount}
        shown={shown}
        homeId={homeId}
        range={range}
        onShow={show}
        onUse={pick}
      />
      <ChordReadout chord={shown.chord} voicing={shown.voicing} />
      <Keyboard61 chord={shown.chord} voicing={shown.voicing} range={range} />
    </Page>
  );
}

const styles = StyleSheet.create({
  families: { paddingLeft: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
