import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { showToast } from '../../stores/toastStore';
import AppText from '../AppText';
import Button from '../Button';

export default function PurchaseCode({ code }) {
  const { t } = useTranslation();
  const copy = async () => {
    const copied = await setStringAsync(code).catch(() => false);
    showToast(copied ? 'settings.copied' : 'settings.notCopied');
  };
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText size="caption" color="muted">
          {t('upgrade.code')}
        </AppText>
        <AppText testID="purchase-code" size="small" selectable>
          {code}
        </AppText>
      </View>
      <Button iconOnly kind="quiet" icon={Copy} label={t('settings.copy')} onPress={copy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1 },
});
