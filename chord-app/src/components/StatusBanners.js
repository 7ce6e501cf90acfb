import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../stores/playbackStore';
import { retrySave, useSaveStore } from '../stores/saveStore';
import { replaceUnreadableSettings, useSettingsStore } from '../stores/settingsStore';
import Banner from './Banner';
import ProBanners from './ProBanners';

/** The faults that matter on every screen: no sound, and changes that are not being saved. */
export default function StatusBanners() {
  const { t } = useTranslation();
  const soundAvailable = usePlaybackStore((state) => state.soundAvailable);
  const saveFailed = useSaveStore((state) => state.failed);
  const settingsProblem = useSettingsStore((state) => state.problem);
  return (
    <>
      {!soundAvailable && <Banner message={t('status.noSound')} />}
      {saveFailed && (
        <Banner
          message={t('status.notSaved')}
          actionLabel={t('common.retry')}
          onAction={retrySave}
        />
      )}
      {settingsProblem && (
        <Banner
          message={t('settings.unreadable')}
          actionLabel={t('settings.replace')}
          onAction={replaceUnreadableSettings}
        />
      )}
      <ProBanners />
    </>
  );
}
