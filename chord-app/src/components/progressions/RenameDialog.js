import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { renameProgression } from '../../stores/progressionsStore';
import { readName } from '../../utils/typedText';
import Button from '../Button';
import Dialog from '../Dialog';
import ErrorText from '../ErrorText';
import Field from '../Field';

export default function RenameDialog({ progression, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(progression.name);
  const [tried, setTried] = useState(false);
  const name = readName(text);
  const save = () => {
    setTried(true);
    if (!name) return;
    onClose();
    renameProgression(progression.id, name);
  };
  return (
    <Dialog
      title={t('common.rename')}
      onClose={onClose}
      action={<Button kind="primary" label={t('common.save')} onPress={save} />}
    >
      <Field
        label={t('progressions.name')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        invalid={tried && !name}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <ErrorText>{tried && !name && t('progressions.badName', { max: MAX_NAME_LENGTH })}</ErrorText>
    </Dialog>
  );
}
