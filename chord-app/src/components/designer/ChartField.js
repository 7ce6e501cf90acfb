import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_STEPS } from '../../constants/limits';
import { SPACE } from '../../constants/tokens';
import { MAX_CHART_LENGTH } from '../../engine';
import { setChartDraft, useChartDraft } from '../../stores/chartDrafts';
import { useProgressionsStore } from '../../stores/progressionsStore';
import { addChart } from '../../stores/stepEdits';
import { shieldTap } from '../../stores/tapShield';
import { refusalText } from '../../utils/refusalText';
import { excerpt } from '../../utils/typedText';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Field from '../Field';
import ChartPreview from './ChartPreview';

const LINE_HEIGHT = 22;
const MAX_LINES = 4;

function problemText(t, { reason, text, cause }) {
  if (cause) return refusalText(t, text, cause);
  const max = reason === 'tooMany' ? MAX_STEPS : MAX_CHART_LENGTH;
  return t(`chart.${reason}`, { text: excerpt(text), max });
}

export default function ChartField({ progressionId, locked, autoFocus, onAdded }) {
  const { t, i18n } = useTranslation();
  const text = useChartDraft(progressionId);
  const record = useProgressionsStore(({ records }) => records[progressionId]);
  const [refusal, setRefusal] = useState(null);
  // An error lasts until the text, the progression or the language changes.
  const isCurrent = refusal?.record === record && refusal?.language === i18n.language;
  const problem = isCurrent && refusal.problem;
  const [preview, setPreview] = useState(null);
  const edit = (typed) => {
    setChartDraft(progressionId, typed);
    setRefusal(null);
  };
  const add = (confirmed) => {
    shieldTap();
    const result = addChart(progressionId, text, { confirmed });
    setRefusal({ problem: result.problem, record, language: i18n.language });
    setPreview(result.preview);
    if (result.added || result.preview) Keyboard.dismiss();
    if (!result.added) return;
    edit('');
    onAdded();
  };
  const lines = Math.min(MAX_LINES, Math.max(text.split('\n').length, Math.ceil(text.length / 20)));
  return (
    <View style={styles.block}>
      <AppText size="caption" color="muted">
        {t('chart.label')}
      </AppText>
      <View style={styles.row}>
        <Field
          label={t('chart.label')}
          placeholder="Dm7 G7 | Cmaj7"
          music
          multiline
          autoFocus={autoFocus}
          invalid={problem}
          value={text}
          onChangeText={edit}
          style={[styles.field, { height: (lines + 1) * LINE_HEIGHT }]}
        />
        <Button kind="primary" label={t('common.add')} locked={locked} onPress={() => add(false)} />
      </View>
      <ErrorText>{problem && problemText(t, problem)}</ErrorText>
      {preview && (
        <ChartPreview chart={preview} onAdd={() => add(true)} onClose={() => setPreview(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.xs, padding: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  field: { flex: 1, paddingVertical: 10, lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});
