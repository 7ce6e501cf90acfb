import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import Page from '../components/Page';
import LeadingDemo from '../components/pro/LeadingDemo';
import RestoreForm from '../components/pro/RestoreForm';
import UpgradeNotice from '../components/pro/UpgradeNotice';
import ReadingColumn from '../components/ReadingColumn';
import { COLORS, SPACE } from '../constants/tokens';
import { isSandboxCode } from '../services/billing/readCode';
import { useEntitlementStore } from '../stores/entitlementStore';
import { showToast } from '../stores/toastStore';
import { buyPro, closeUpgrade, openUpgrade, useUpgradeStore } from '../stores/upgradeStore';

const FEATURES = ['chords', 'shaping', 'voicings', 'designer', 'midi'];

export default function UpgradeScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, purchaseCode, unfinished, damaged } = useEntitlementStore();
  const { price, priceLoading, busy } = useUpgradeStore();
  const pro = status === 'pro';
  const forSale = !pro && unfinished?.status !== 'paid';
  const active = purchaseCode && isSandboxCode(purchaseCode) ? 'upgrade.sandbox' : 'upgrade.active';

  useEffect(() => {
    openUpgrade();
    return () => closeUpgrade();
  }, []);

  // Pro may come by Buy, by Restore, by a late approval or from asking the store.
  const wasFree = useRef(!pro);
  useEffect(() => {
    if (!pro) wasFree.current = true;
    if (!pro || !wasFree.current || busy) return;
    wasFree.current = false;
    showToast(active);
    if (navigation.isFocused()) navigation.goBack();
  }, [pro, busy, active, navigation]);

  return (
    <Page
      pushed
      title={forSale ? t('upgrade.title') : 'Pro'}
      action={<Button kind="quiet" label={t('common.close')} onPress={navigation.goBack} />}
    >
      <UpgradeNotice />
      <ReadingColumn>
        <View style={styles.block}>
          {FEATURES.map((feature) => (
            <View key={feature} style={styles.row}>
              <View>
                <Check size={20} color={COLORS.teal} />
              </View>
              <AppText size="small" style={styles.fill}>
                {t(`upgrade.features.${feature}`)}
              </AppText>
            </View>
          ))}
        </View>
        {forSale && <LeadingDemo />}
        <View style={styles.price}>
          {(busy || (priceLoading && forSale)) && (
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.teal} />
          )}
          <AppText size="large" color="gold" bold style={styles.centred}>
            {forSale
              ? price && t('upgrade.price', { price })
              : t(pro ? active : 'upgrade.status.pending')}
          </AppText>
        </View>
        {forSale && (
          <Button
            kind={damaged ? 'plain' : 'primary'}
            label={t('upgrade.buy')}
            disabled={busy}
            onPress={buyPro}
          />
        )}
        <RestoreForm />
      </ReadingColumn>
    </Page>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  price: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SPACE.xl,
  },
  centred: { flexShrink: 1, textAlign: 'center' },
});
