import { useTranslation } from 'react-i18next';

import { SWING_PERCENT, TEMPO_BPM } from '../../constants/limits';
import { STYLES } from '../../engine';
import ChipGroup from '../ChipGroup';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';

export default function GrooveControls({ progression, locked, onChange }) {
  const { style, tempo, swing, countIn } = progression;
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('designer.style')}
        columns={STYLES.length}
        options={STYLES.map((value) => ({ value, label: t(`style.${value}`), locked }))}
        selected={style}
        onSelect={(value) => onChange({ style: value })}
      />
      <SliderRow
        label={t('designer.tempo')}
        readout={t('designer.bpm', { tempo })}
        range={TEMPO_BPM}
        value={tempo}
        locked={locked}
        onChange={(value) => onChange({ tempo: value })}
      />
      <SliderRow
        label={t('designer.swing')}
        readout={t('common.percent', { value: swing })}
        range={SWING_PERCENT}
        value={swing}
        locked={locked}
        onChange={(value) => onChange({ swing: value })}
      />
      <SwitchRow
        label={t('designer.countIn')}
        value={countIn}
        locked={locked}
        onChange={(value) => onChange({ countIn: value })}
      />
    </>
  );
}
