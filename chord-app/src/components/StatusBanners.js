import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../stores/playbackStore';
import { retrySave, useSaveStore } from '../stores/saveStore';
import Banner from './Banner';

/** The two faults that matter on every screen: no sound, and edits that are not saved. */
export default function StatusBanners() {
  const { t } = useTranslation();
  const soundAvailable = usePlaybackStore((state) => state.soundAvailable);
  const saveFailed = useSaveStore((state) => state.failed);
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
    </>
  );
}
