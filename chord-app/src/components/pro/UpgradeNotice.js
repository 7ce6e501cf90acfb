import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { offersCodes } from '../../services/billing/offersCodes';
import { useEntitlementStore } from '../../stores/entitlementStore';
import { useUpgradeStore } from '../../stores/upgradeStore';
import Banner from '../Banner';

const ICONS = { restored: Check, pending: Clock, codePending: Clock };

function lastingNotice({ status, unfinished, damaged }, priceProblem) {
  // A paid purchase has its banner on every screen.
  if (status === 'pro' || unfinished?.status === 'paid') return null;
  if (status === 'pending') return 'pending';
  return damaged ? 'damaged' : priceProblem;
}

/** The answer to the last Buy or Restore, or else what stands between the user and Pro. */
export default function UpgradeNotice() {
  const { t } = useTranslation();
  const entitlement = useEntitlementStore();
  const { busy, notice, priceProblem } = useUpgradeStore();
  const shown = notice ?? lastingNotice(entitlement, busy ? null : priceProblem);
  const context = offersCodes() ? undefined : 'noCodes';
  return (
    shown && <Banner icon={ICONS[shown]} message={t(`upgrade.notice.${shown}`, { context })} />
  );
}
