import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { blockedTones, withSigns } from '../../engine';
import { useLocks } from '../../stores/gate';
import ChipGroup from '../ChipGroup';

const toggled = (tones, tone) =>
  tones.includes(tone) ? tones.filter((each) => each !== tone) : [...tones, tone];

/** Toggles for some `tones` of a `field`, given a chord's `extensions` and `alterations`. */
function ToneChips({ field, tones, onChange, ...chord }) {
  const { t } = useTranslation();
  const locked = useLocks();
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
      selected={chord[field]}
      onSelect={(tone) => onChange((current) => ({ [field]: toggled(current[field], tone) }))}
    />
  );
}

export default memo(ToneChips);
