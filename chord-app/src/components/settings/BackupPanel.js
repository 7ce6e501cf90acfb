import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { backUp, pickBackup, restoreBackup } from '../../stores/backup';
import { useProgressionsStore } from '../../stores/progressionsStore';
import { shieldTap } from '../../stores/tapShield';
import AppText from '../AppText';
import Button from '../Button';
import BackupNote from '../progressions/BackupNote';
import Panel from './Panel';

const RESTORING = [{ message: 'backup.restoring' }];

export default function BackupPanel() {
  const { t } = useTranslation();
  const loading = useProgressionsStore(({ summaries }) => summaries === null);
  const [notices, setNotices] = useState([]);
  const disabled = loading || notices === RESTORING;
  const show = (news) => {
    setNotices(news);
    news.forEach(({ message, values }) =>
      AccessibilityInfo.announceForAccessibility(t(message, values))
    );
  };
  const save = async () => {
    shieldTap();
    show(await backUp());
  };
  const restore = async () => {
    shieldTap();
    const file = await pickBackup();
    if (!file) return;
    show(RESTORING);
    show(await restoreBackup(file));
  };
  return (
    <Panel title={t('backup.title')}>
      <View style={styles.column}>
        <BackupNote />
        <View role="status">
          {notices.map(({ message, values, failed }) => (
            <AppText key={message} testID={message} size="small" color={failed ? 'error' : 'teal'}>
              {t(message, values)}
            </AppText>
          ))}
        </View>
        <Button kind="primary" label={t('backup.backUp')} disabled={disabled} onPress={save} />
        <Button kind="quiet" label={t('backup.restore')} disabled={disabled} onPress={restore} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACE.sm } });
