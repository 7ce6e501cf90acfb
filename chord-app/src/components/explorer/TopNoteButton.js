import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { MELODY_RANGE } from '../../engine';
import { chooseTopNote } from '../../stores/chordStore';
import { useLocks } from '../../stores/gate';
import Button from '../Button';

/** Lists the voicings under a top note, at first the one that is `shown`, or under any again. */
export default function TopNoteButton({ topNote, shown }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const first = Math.max(MELODY_RANGE.min, shown.voicing.rangeHigh);
  const isOn = topNote !== null;
  return (
    <Button
      kind={isOn ? 'primary' : 'plain'}
      icon={isOn ? X : undefined}
      label={t('explorer.topNote')}
      role="switch"
      aria-checked={isOn}
      locked={locked('topNote', first)}
      onPress={() => chooseTopNote(isOn ? null : first)}
    />
  );
}
