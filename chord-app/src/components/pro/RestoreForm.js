import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { offersCodes } from '../../services/billing/offersCodes';
import { useEntitlementStore } from '../../stores/entitlementStore';
import { restorePro, useUpgradeStore } from '../../stores/upgradeStore';
import AppText from '../AppText';
import Button from '../Button';
import Field from '../Field';

/** Restore, by a code or by the store account. A damaged entitlement's code is filled in. */
export default function RestoreForm() {
  const { t } = useTranslation();
  const { busy, notice } = useUpgradeStore();
  const damaged = useEntitlementStore((state) => state.damaged);
  const [code, setCode] = useState(damaged?.purchaseCode ?? '');
  const restore = () => restorePro(offersCodes() ? code : '');
  return (
    <View style={styles.form}>
      {offersCodes() && (
        <>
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
            onSubmitEditing={restore}
          />
        </>
      )}
      <Button
        kind={damaged ? 'primary' : 'plain'}
        label={t('upgrade.restore')}
        disabled={busy}
        onPress={restore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.sm } });
