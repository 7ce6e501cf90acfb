import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/tokens';
import { useProgression } from '../../stores/voicedSteps';
import { useScreenShape } from '../../utils/useScreenShape';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ChartField from './ChartField';
import Overview from './Overview';
import StepStrip from './StepStrip';
import { cellWidthFor, GUTTER, OVERVIEW_HEIGHT } from './timelineLayout';

/** The overview, the two ways to add chords, and the steps. An empty one always offers typing. */
export default function StepsArea({
  id,
  locked,
  typing,
  editing,
  onTyping,
  onInsert,
  onOpen,
  style,
}) {
  const { t } = useTranslation();
  const { width, wide } = useScreenShape();
  const { left, right } = useSafeAreaInsets();
  const count = useProgression(id, ({ steps }) => steps.length);
  const scrollX = useSharedValue(0);
  const viewWidth = width - left - right - GUTTER;
  const view = { count, cellWidth: cellWidthFor(count, viewWidth, wide), viewWidth, scrollX };

  const field = (
    <ChartField
      progressionId={id}
      locked={locked}
      autoFocus={count > 0}
      onAdded={() => onTyping(false)}
    />
  );
  const add = (
    <Button
      iconOnly
      kind="primary"
      icon={Plus}
      label={t('designer.addChord')}
      locked={locked}
      onPress={onInsert}
    />
  );
  if (count === 0) {
    return (
      <View style={style}>
        {field}
        <EmptyState message={t('designer.addFirst')} hint={t('designer.addHint')}>
          {add}
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={style}>
      <View style={styles.top}>
        <Overview id={id} {...view} />
        <Button
          iconOnly
          kind={typing ? 'primary' : 'plain'}
          icon={KeyboardIcon}
          label={t('chart.label')}
          aria-expanded={typing}
          onPress={() => onTyping(!typing)}
        />
        {add}
      </View>
      {typing && field}
      <StepStrip id={id} {...view} editing={editing} onOpen={onOpen} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    height: OVERVIEW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
