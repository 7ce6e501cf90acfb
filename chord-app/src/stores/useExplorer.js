import { useMemo } from 'react';

import { NEEDS_PRO } from '../constants/gating';
import { DEFAULT_REACH, familiesFor, homeVoicing } from '../engine';
import { rangeOf } from '../utils/keyLayout';
import { useChordStore } from './chordStore';
import { useIsPro } from './gate';
import { useSettingsStore } from './settingsStore';
import { voicingRows } from './voicingRows';

/**
 * What the Explorer lists for the Builder's current chord. Until a family is chosen, it is the one
 * in use. Locked rows are only a `lockedCount`.
 */
export function useExplorer({ chord, family: inUse }) {
  const pro = useIsPro();
  const chosen = useChordStore((state) => state.family) ?? inUse;
  const topNote = useChordStore((state) => (pro ? state.topNote : null));
  const reach = useSettingsStore((state) => (pro ? state.reach : DEFAULT_REACH));
  const families = useMemo(() => familiesFor(chord), [chord]);
  const family = pro && families.includes(chosen) ? chosen : 'standard';
  return useMemo(() => {
    const all = voicingRows(chord, { family, reach, topNote });
    const rows = all.filter(({ voicing }) => pro || !NEEDS_PRO.voicingRank(voicing.rank));
    return {
      families,
      family,
      topNote,
      rows,
      lockedCount: all.length - rows.length,
      homeId: family === 'standard' ? homeVoicing(chord).id : null,
      range: rangeOf(rows.map((row) => row.voicing)),
    };
  }, [chord, families, family, reach, topNote, pro]);
}
