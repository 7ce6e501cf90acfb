import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { useSaveStore } from '../../stores/saveStore';
import { DOT } from '../../utils/voicingText';
import AppText from '../AppText';
import Button from '../Button';
import Tappable from '../Tappable';

const ACTIONS = [
  ['rename', Pencil, 'quiet'],
  ['duplicate', Copy, 'quiet'],
  ['delete', Trash, 'danger'],
];

/** `onAction` gets 'open', 'rename', 'duplicate' or 'delete', and the progression's id and name. */
function ProgressionCard({ summary, locked, onAction }) {
  const { t } = useTranslation();
  const { id, problem, stepCount, tempo, updatedAt } = summary;
  const name = summary.name ?? t('progressions.defaultName');
  const unsaved = useSaveStore(({ unsavedIds }) => unsavedIds.includes(id));
  const warning = problem ?? (unsaved && 'unsaved');
  const actions = ACTIONS.filter(([action]) => !problem || action === 'delete');
  return (
    <View testID="progression" style={styles.card}>
      <Tappable onPress={() => onAction('open', { id, name })} style={styles.body}>
        <AppText bold>{name}</AppText>
        {!problem && (
          <AppText size="caption" color="muted">
            {[
              t('progressions.chords', { count: stepCount }),
              t('designer.bpm', { tempo }),
              t('progressions.edited', { date: new Date(updatedAt) }),
            ].join(DOT)}
          </AppText>
        )}
        {warning && (
          <AppText size="caption" color="amber" bold>
            {t(`progressions.marks.${warning}`)}
          </AppText>
        )}
      </Tappable>
      {actions.map(([action, icon, kind]) => (
        <Button
          key={action}
          iconOnly
          icon={icon}
          kind={kind}
          locked={locked}
          label={`${t(`common.${action}`)}: ${name}`}
          onPress={() => onAction(action, { id, name })}
        />
      ))}
    </View>
  );
}

export default memo(ProgressionCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.raised,
  },
  body: { flex: 1, gap: SPACE.xs, padding: SPACE.md, paddingRight: 0 },
});
