import { useTranslation } from 'react-i18next';

import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { blockedTones, withSigns } from '../../engine';
import { useLocks } from '../../stores/gate';
import ChipGroup from '../ChipGroup';

/** Toggles for some `tones` of a chord's `field`, extensions or alterations. Conflicts are off. */
export default function ToneChips({ field, tones, chord, onChange }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const chosen = chord[field];
  const blocked = blockedTones(chord);
  return (
    <ChipGroup
      label={t(`chord.${field}`)}
      music
      columns={tones.length}
      style={{ flexGrow: tones.length, minWidth: tones.length * (TOUCH_TARGET + SPACE.xs) }}
      options={tones.map((value) => ({
        value,
        label: withSigns(`${value}`),
        locked: locked(field, [value]),
        disabled: blocked.includes(value),
      }))}
      selected={chosen}
      onSelect={(tone) =>
        onChange({
          [field]: chosen.includes(tone)
            ? chosen.filter((each) => each !== tone)
            : [...chosen, tone],
        })
      }
    />
  );
}
