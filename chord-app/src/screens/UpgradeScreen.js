import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Field from '../components/Field';
import Page from '../components/Page';
import ReadingColumn from '../components/ReadingColumn';
import { COLORS, SPACE } from '../constants/tokens';
import {
  buyPro,
  closeUpgrade,
  openUpgrade,
  restorePro,
  useEntitlementStore,
} from '../stores/entitlementStore';
import { showToast } from '../stores/toastStore';

const FEATURES = ['chords', 'shaping', 'voicings', 'designer', 'midi'];

export default function UpgradeScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, price, priceLoading, busy, notice } = useEntitlementStore();
  const [code, setCode] = useState('');
  const pro = status === 'pro';

  useEffect(() => {
    openUpgrade();
    return () => closeUpgrade();
  }, []);

  // Pro may come by Buy, by Restore or by a late approval. A warning must first be read.
  const wasFree = useRef(!pro);
  useEffect(() => {
    if (!pro) wasFree.current = true;
    if (!pro || !wasFree.current || busy || notice === 'notSaved') return;
    wasFree.current = false;
    showToast('upgrade.active');
    if (navigation.isFocused()) navigation.goBack();
  }, [pro, busy, notice, navigation]);

  const shownNotice = notice ?? (status === 'pending' ? 'pending' : null);
  return (
    <Page
      pushed
      title={t('upgrade.title')}
      action={<Button kind="quiet" label={t('common.close')} onPress={navigation.goBack} />}
    >
      {shownNotice && <Banner message={t(`upgrade.notice.${shownNotice}`)} />}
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
        <View style={styles.price}>
          {(busy || (priceLoading && !pro)) && (
            <ActivityIndicator aria-label={t('common.loading')} color={COLORS.teal} />
          )}
          <AppText size="large" color="gold" bold style={styles.centred}>
            {pro ? t('upgrade.active') : price && t('upgrade.price', { price })}
          </AppText>
        </View>
        {!pro && (
          <Button kind="primary" label={t('upgrade.buy')} disabled={busy} onPress={buyPro} />
        )}
        <View style={styles.block}>
          <AppText size="caption" color="muted">
            {t('upgrade.restoreHint')}
          </AppText>
          <Field
            label={t('upgrade.code')}
            placeholder={t('upgrade.code')}
            invalid={notice === 'unknownCode'}
            returnKeyType="go"
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => restorePro(code)}
          />
          <Button label={t('upgrade.restore')} disabled={busy} onPress={() => restorePro(code)} />
        </View>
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
