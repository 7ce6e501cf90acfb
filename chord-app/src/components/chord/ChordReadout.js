import { useTranslation } from 'react-i18next';

import { chordSymbol } from '../../engine';
import { DOT, spelledNotes, voicingRemarks } from '../../utils/voicingText';
import Readout from './Readout';

/** A chord's symbol and notes, and the button that plays them. */
export default function ChordReadout({ chord, voicing, ...props }) {
  const { t } = useTranslation();
  return (
    <Readout
      title={chordSymbol(chord)}
      names={spelledNotes(chord, voicing.notes)}
      remarks={voicingRemarks(t, chord, voicing).join(DOT)}
      notes={voicing.notes}
      {...props}
    />
  );
}
