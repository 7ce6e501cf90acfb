import { useTranslation } from 'react-i18next';

import { colourOf, COLOURS, FAMILIES, inFamily, LEADINGS, VOICING_CHOICES } from '../../engine';
import { signed } from '../../utils/voicingText';
import ChipGroup from '../ChipGroup';
import FamilyChips from '../chord/FamilyChips';
import SwitchRow from '../SwitchRow';

/** A progression's Voicing setting in detail: all that a preset sets at once. */
export default function VoicingControls({ progression, locked, onChange }) {
  const { t } = useTranslation();
  const { voicing } = progression;
  const { family, leading, register, bass } = voicing;
  const colour = colourOf(voicing);
  const change = (changes) => onChange({ voicing: { ...voicing, ...changes } });
  const chips = (field, values, labelOf, selected) => (
    <ChipGroup
      label={t(`voicing.${field}`)}
      columns={values.length}
      options={values.map((value) => ({ value, label: labelOf(value), locked }))}
      selected={selected}
      onSelect={(value) => change({ [field]: value })}
    />
  );
  const toggle = (field) => (
    <SwitchRow
      label={t(`voicing.${field}`)}
      value={voicing[field]}
      locked={locked}
      onChange={(value) => change({ [field]: value })}
    />
  );
  return (
    <>
      <FamilyChips
        families={FAMILIES}
        selected={family}
        onSelect={(value) => onChange({ voicing: inFamily(voicing, value) })}
      />
      {chips('leading', LEADINGS, (value) => t(`leading.${value}`), leading)}
      {chips('colour', COLOURS, (value) => t(`colour.${value}`), colour)}
      {chips('register', VOICING_CHOICES.register, signed, register)}
      {toggle('bass')}
      {bass && toggle('autoInversions')}
      {bass && (
        <SwitchRow
          label={t('designer.bassTrack')}
          value={progression.bassTrack}
          locked={locked}
          onChange={(bassTrack) => onChange({ bassTrack })}
        />
      )}
    </>
  );
}
