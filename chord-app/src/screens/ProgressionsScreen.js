import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import BackupNote from '../components/progressions/BackupNote';
import DeleteDialog from '../components/progressions/DeleteDialog';
import ProgressionCard from '../components/progressions/ProgressionCard';
import ReadOnlyBanner from '../components/progressions/ReadOnlyBanner';
import RenameDialog from '../components/progressions/RenameDialog';
import { COLORS, READING_WIDTH, SPACE } from '../constants/tokens';
import { passGate, useLocks } from '../stores/gate';
import {
  createProgression,
  duplicateProgression,
  openProgression,
  useProgressionsStore,
} from '../stores/progressionsStore';
import { shieldTap } from '../stores/tapShield';
import { useScreenShape } from '../utils/useScreenShape';
import { useStableCallback } from '../utils/useStableCallback';
import { useWhileFocused } from '../utils/useWhileFocused';

const DIALOGS = { rename: RenameDialog, delete: DeleteDialog };

export default function ProgressionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { wide } = useScreenShape();
  const summaries = useWhileFocused(useProgressionsStore((state) => state.summaries));
  const locked = useLocks()('editProgressions');
  const [asking, setAsking] = useState(null);
  const list = useRef(null);

  const open = async (id) => {
    if (id && (await openProgression(id))) navigation.navigate('Designer', { id });
  };
  const create = () => {
    const id = navigation.isFocused() && createProgression();
    if (id) navigation.navigate('Designer', { id });
  };
  const duplicate = async (id) => {
    // The copy is the last edited, so it is first in the list.
    if (await duplicateProgression(id))
      list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const act = useStableCallback((action, summary) => {
    shieldTap();
    if (action === 'open') open(summary.id);
    else if (action === 'duplicate') duplicate(summary.id);
    else if (passGate('editProgressions')) setAsking({ Ask: DIALOGS[action], summary });
  });

  return (
    <Page
      title={t('tabs.Progressions')}
      action={
        <Button
          kind="primary"
          icon={Plus}
          iconOnly={!wide}
          label={t('progressions.new')}
          locked={locked}
          disabled={!summaries}
          onPress={create}
        />
      }
    >
      {locked && summaries?.length > 0 && <ReadOnlyBanner />}
      {!summaries && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.teal}
          style={styles.fill}
        />
      )}
      {summaries?.length === 0 && (
        <EmptyState message={t('progressions.empty')} hint={t('progressions.emptyHint')}>
          <Button
            kind="primary"
            label={t('progressions.create')}
            locked={locked}
            onPress={create}
          />
        </EmptyState>
      )}
      {summaries?.length > 0 && (
        <FlatList
          ref={list}
          data={summaries}
          ListHeaderComponent={BackupNote}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          windowSize={3}
          renderItem={({ item }) => (
            <ProgressionCard summary={item} locked={locked} onAction={act} />
          )}
          contentContainerStyle={styles.list}
        />
      )}
      {asking && <asking.Ask progression={asking.summary} onClose={() => setAsking(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
});
