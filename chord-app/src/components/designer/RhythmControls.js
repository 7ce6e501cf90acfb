import { useTranslation } from 'react-i18next';

import { SWING_PERCENT, TEMPO_BPM } from '../../constants/limits';
import { canSwing, STYLES } from '../../engine';
import { useProgression } from '../../stores/voicedSteps';
import ChipGroup from '../ChipGroup';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';

export default function RhythmControls({ progression, locked, onChange }) {
  const { id, style, tempo, swing, countIn } = progression;
  const { t } = useTranslation();
  const swings = useProgression(id, ({ steps }) => canSwing(progression, steps));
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
        whyDisabled={swings ? null : t('designer.noSwing')}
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
