import { useTranslation } from 'react-i18next';

import Field from '../Field';

/** The field of what useTypedChord gives. */
export default function SymbolField({ typed, style }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('builder.typeChord')}
      placeholder={t('builder.typeChord')}
      invalid={typed.error}
      returnKeyType="done"
      value={typed.text}
      onChangeText={typed.setText}
      onSubmitEditing={typed.take}
      style={style}
    />
  );
}
