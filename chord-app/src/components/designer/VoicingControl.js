import { useTranslation } from 'react-i18next';

import { FAMILIES, LEADINGS } from '../../engine';
import { DOT } from '../../utils/voicingText';
import ChipGroup from '../ChipGroup';
import FamilyChips from '../chord/FamilyChips';
import Disclosure from '../Disclosure';
import SwitchRow from '../SwitchRow';

/** A progression's Voicing setting: family, leading and automatic inversions. */
export default function VoicingControl({ voicing, locked, onChange }) {
  const { t } = useTranslation();
  const { family, leading, autoInversions } = voicing;
  const change = (changes) => onChange({ voicing: { ...voicing, ...changes } });
  const summary = [
    t(`family.${family}`),
    t(`leading.${leading}`),
    autoInversions && t('voicing.autoInversions'),
  ];
  return (
    <Disclosure label={t('voicing.label')} summary={summary.filter(Boolean).join(DOT)}>
      <FamilyChips
        families={FAMILIES}
        selected={family}
        onSelect={(value) => change({ family: value })}
      />
      <ChipGroup
        label={t('voicing.leading')}
        columns={2}
        options={LEADINGS.map((value) => ({ value, label: t(`leading.${value}`), locked }))}
        selected={leading}
        onSelect={(value) => change({ leading: value })}
      />
      <SwitchRow
        label={t('voicing.autoInversions')}
        value={autoInversions}
        locked={locked}
        onChange={(value) => change({ autoInversions: value })}
      />
    </Disclosure>
  );
}
