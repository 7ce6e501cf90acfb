import { useTranslation } from 'react-i18next';

import { deleteProgression } from '../../stores/progressionsStore';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

export default function DeleteDialog({ progression, onClose }) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    deleteProgression(progression.id);
  };
  return (
    <Dialog
      title={t('progressions.deleteTitle', { name: progression.name })}
      onClose={onClose}
      action={<Button kind="danger" label={t('common.delete')} onPress={confirm} />}
    >
      <AppText color="muted">{t('progressions.deleteWarning')}</AppText>
    </Dialog>
  );
}
