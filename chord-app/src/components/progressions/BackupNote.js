import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../stores/settingsStore';
import AppText from '../AppText';

/** Says where the user's work is, and when it was last backed up. */
export default function BackupNote() {
  const { t } = useTranslation();
  const backedUpAt = useSettingsStore((settings) => settings.backedUpAt);
  const last = backedUpAt ? t('backup.last', { date: new Date(backedUpAt) }) : t('backup.never');
  return (
    <AppText size="caption" color="muted">
      {t('backup.note', { last })}
    </AppText>
  );
}
