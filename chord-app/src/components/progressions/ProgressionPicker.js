import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import {
  createProgression,
  openProgression,
  recordOf,
  useProgressionsStore,
} from '../../stores/progressionsStore';
import { addCurrentChord } from '../../stores/stepEdits';
import { showToast } from '../../stores/toastStore';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import Tappable from '../Tappable';

/** Adds the Builder's chord to a progression, old or new. `onOpen` is offered in the toast. */
export default function ProgressionPicker({ onClose, onOpen }) {
  const { t } = useTranslation();
  const summaries = useProgressionsStore((state) => state.summaries);
  const addTo = async (id) => {
    onClose();
    if (!id || !(await openProgression(id)) || !addCurrentChord(id)) return;
    showToast('builder.added', {
      values: { name: recordOf(id).progression.name },
      action: { label: 'common.open', onPress: () => recordOf(id) && onOpen(id) },
    });
  };
  return (
    <Dialog
      title={t('builder.addToProgression')}
      onClose={onClose}
      action={
        <Button
          kind="primary"
          icon={Plus}
          label={t('progressions.new')}
          disabled={!summaries}
          onPress={() => addTo(createProgression())}
        />
      }
    >
      <FlatList
        data={summaries?.filter(({ problem }) => !problem)}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<AppText color="muted">{t('progressions.empty')}</AppText>}
        renderItem={({ item }) => (
          <Tappable onPress={() => addTo(item.id)} style={styles.row}>
            <AppText bold>{item.name}</AppText>
            <AppText size="caption" color="muted">
              {t('progressions.chords', { count: item.stepCount })}
            </AppText>
          </Tappable>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.raised,
  },
});
