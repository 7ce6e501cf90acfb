import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import AppText from '../components/AppText';
import ChipGroup from '../components/ChipGroup';
import SpellingChips from '../components/chord/SpellingChips';
import Page from '../components/Page';
import PurchaseCode from '../components/pro/PurchaseCode';
import ReadingColumn from '../components/ReadingColumn';
import BackupPanel from '../components/settings/BackupPanel';
import LinkRow from '../components/settings/LinkRow';
import Panel from '../components/settings/Panel';
import SliderRow from '../components/SliderRow';
import SwitchRow from '../components/SwitchRow';
import { LANGUAGES } from '../constants/languages';
import { VOLUME } from '../constants/limits';
import { NOTATIONS, REACHES } from '../engine';
import { chooseDefaultSpelling } from '../stores/chordStore';
import { useEntitlementStore } from '../stores/entitlementStore';
import { useLocks } from '../stores/gate';
import { changeSettings, useSettingsStore } from '../stores/settingsStore';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useSettingsStore(useShallow(({ lastChord, lastVoicing, ...shown }) => shown));
  const { status } = useEntitlementStore();
  const locked = useLocks();
  const setter = (field) => (value) => changeSettings({ [field]: value });
  const volumeRow = (field) => (
    <SliderRow
      label={t(`settings.${field}`)}
      readout={t('common.percent', { value: Math.round(100 * settings[field]) })}
      range={VOLUME}
      value={settings[field]}
      onChange={setter(field)}
    />
  );

  return (
    <Page title={t('tabs.Settings')}>
      <ReadingColumn>
        <Panel title={t('settings.display')}>
          <ChipGroup
            label={t('settings.language')}
            columns={3}
            options={Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }))}
            selected={settings.language}
            onSelect={setter('language')}
          />
          <View style={styles.inline}>
            <AppText size="small" style={styles.label}>
              {t('settings.spelling')}
            </AppText>
            <SpellingChips spelling={settings.defaultSpelling} onSelect={chooseDefaultSpelling} />
          </View>
          <ChipGroup
            label={t('settings.notation')}
            columns={2}
            options={NOTATIONS.map((value) => ({ value, label: t(`settings.notations.${value}`) }))}
            selected={settings.notation}
            onSelect={setter('notation')}
          />
          <SwitchRow
            label={t('settings.keyLabels')}
            value={settings.showKeyLabels}
            onChange={setter('showKeyLabels')}
          />
        </Panel>
        <Panel title={t('settings.playing')}>
          {volumeRow('pianoVolume')}
          {volumeRow('metronomeVolume')}
          <ChipGroup
            label={t('settings.reach')}
            columns={3}
            options={REACHES.map((value) => ({
              value,
              label: t(`reach.${value}`),
              locked: locked('reach', value),
            }))}
            selected={settings.reach}
            onSelect={setter('reach')}
          />
        </Panel>
        <BackupPanel />
        <Panel title="Pro">
          <LinkRow
            label={t('settings.status')}
            value={t(`upgrade.status.${status}`)}
            onPress={() => navigation.navigate('Upgrade')}
          />
          <PurchaseCode />
        </Panel>
        <Panel title={t('settings.about')}>
          <LinkRow label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
          <LinkRow label={t('credits.title')} onPress={() => navigation.navigate('Credits')} />
        </Panel>
      </ReadingColumn>
    </Page>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
