import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseChord, symbolProblem } from '../../engine';
import { typeChord } from '../../stores/chordStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { refusalText } from '../../utils/refusalText';
import Field from '../Field';

/** Sets the Builder's chord from a typed symbol. Text that is refused stays, with `onError` told. */
export default function SymbolField({ error, onError }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const notation = useSettingsStore((settings) => settings.notation);
  const edit = (typed) => {
    setText(typed);
    onError(null);
  };
  const submit = () => {
    if (text.trim() === '') return;
    const chord = parseChord(text, { notation });
    if (!chord) onError(refusalText(t, text, symbolProblem(text, { notation })));
    else if (typeChord(chord)) setText('');
  };
  return (
    <Field
      label={t('builder.typeChord')}
      placeholder={t('builder.typeChord')}
      invalid={error}
      returnKeyType="done"
      value={text}
      onChangeText={edit}
      onSubmitEditing={submit}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { width: '48%', maxWidth: 280 } });
