import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { retryEntitlementSave, useEntitlementStore } from '../stores/entitlementStore';
import { askForUpgrade } from '../stores/gate';
import { askStore, usePurchasesStore } from '../stores/purchases';
import { useUpgradeStore } from '../stores/upgradeStore';
import Banner from './Banner';

/** What someone who has paid must know on any screen: Pro is unsaved, on its way, or damaged. */
export default function ProBanners() {
  const { t } = useTranslation();
  const { status, unfinished, damaged, unsaved } = useEntitlementStore();
  const asking = usePurchasesStore((state) => state.asking);
  const upgradeSeen = useUpgradeStore((state) => state.visited);

  if (status === 'pro' && unsaved) {
    return (
      <Banner
        message={t('upgrade.notice.notSaved')}
        actionLabel={t('common.retry')}
        onAction={retryEntitlementSave}
      />
    );
  }
  if (unfinished?.status === 'paid') {
    return (
      <Banner
        icon={Clock}
        message={t('upgrade.notice.paid')}
        actionLabel={t(asking ? 'common.loading' : 'common.retry')}
        onAction={askStore}
      />
    );
  }
  // Upgrade says the same, so that one visit puts this away until the next launch.
  if (!damaged || upgradeSeen) return null;
  return (
    <Banner
      message={t('upgrade.notice.damaged')}
      actionLabel={t('upgrade.restore')}
      onAction={askForUpgrade}
    />
  );
}
