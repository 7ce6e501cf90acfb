import { useTranslation } from 'react-i18next';

import { presetOf, PRESETS } from '../../engine';
import ChipGroup from '../ChipGroup';

const NAMES = Object.keys(PRESETS);

/** The presets, of which none is chosen once the detailed options amount to something else. */
export default function PresetChips({ voicing, locked, onSelect }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('preset.label')}
      hideLabel
      columns={NAMES.length}
      options={NAMES.map((value) => ({ value, label: t(`preset.${value}`), locked }))}
      selected={presetOf(voicing)}
      onSelect={onSelect}
    />
  );
}
