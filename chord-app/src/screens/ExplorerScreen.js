import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import ChordReadout from '../components/chord/ChordReadout';
import Keyboard61 from '../components/chord/Keyboard61';
import FamilyStrip from '../components/explorer/FamilyStrip';
import TopNoteButton from '../components/explorer/TopNoteButton';
import VoicingList from '../components/explorer/VoicingList';
import Page from '../components/Page';
import { SPACE } from '../constants/tokens';
import { chooseFamily, chooseTopNote, pickVoicing, useCurrentChord } from '../stores/chordStore';
import { playChord } from '../stores/playbackStore';
import { useExplorer } from '../stores/useExplorer';
import { useStableCallback } from '../utils/useStableCallback';
import { useWhileFocused } from '../utils/useWhileFocused';
import { nameWithOctave } from '../utils/voicingText';

// Out of sight, the Explorer gets the Builder's chord ready between taps, so that it opens at once.
const CATCH_UP_MS = 150;

export default function ExplorerScreen({ navigation, route }) {
  const current = useWhileFocused(useCurrentChord(), CATCH_UP_MS);
  return (
    <Explorer current={current} navigation={navigation} pushed={route.name === 'InsertExplorer'} />
  );
}

const Explorer = memo(function Explorer({ current, navigation, pushed }) {
  const { t } = useTranslation();
  const { families, family, topNote, rows, ...list } = useExplorer(current);
  const [heard, setHeard] = useState(null);
  useEffect(() => navigation.addListener('blur', () => setHeard(null)), [navigation]);
  const inUse = rows.find((row) => row.voicing.id === current.voicing.id);
  const shown = rows.includes(heard) ? heard : (inUse ?? rows[0]);
  const hasTopNote = topNote !== null;

  const show = useStableCallback((row) => {
    playChord(row.voicing.notes);
    setHeard(row);
  });
  const pick = useStableCallback((row) => {
    if (!navigation.isFocused() || !pickVoicing(row, family)) return;
    if (pushed) navigation.goBack();
    else navigation.navigate('Builder');
  });

  return (
    <Page
      title={t('tabs.Explorer')}
      onBack={pushed && navigation.goBack}
      action={<TopNoteButton topNote={topNote} shown={shown} />}
    >
      <FamilyStrip
        families={families}
        selected={family}
        onSelect={chooseFamily}
        style={styles.families}
      />
      <VoicingList rows={rows} {...list} shown={shown} inUse={inUse} onShow={show} onUse={pick} />
      {hasTopNote && (
        <AppText size="caption" color="lilac" music style={styles.hint}>
          {t('explorer.underNote', { name: nameWithOctave(shown.chord, topNote) })}
        </AppText>
      )}
      <ChordReadout chord={shown.chord} voicing={shown.voicing} />
      <Keyboard61
        chord={shown.chord}
        voicing={shown.voicing}
        range={list.range}
        steady={hasTopNote}
        markedNote={topNote}
        onKey={hasTopNote ? chooseTopNote : undefined}
      />
    </Page>
  );
});

const styles = StyleSheet.create({
  families: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  hint: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
