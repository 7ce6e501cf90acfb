import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { passGate, useLocks } from '../../stores/gate';
import { addCurrentChord } from '../../stores/stepEdits';
import Button from '../Button';
import ProgressionPicker from '../progressions/ProgressionPicker';

/** Where the Builder's chord goes next. `takeTyped()` is false if a typed symbol was refused. */
function BuilderActions({ navigation, insertInto, takeTyped }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const [picking, setPicking] = useState(false);

  function explore() {
    if (takeTyped()) navigation.navigate(insertInto ? 'InsertExplorer' : 'Explorer');
  }

  function add() {
    if (!takeTyped()) return;
    if (!insertInto) setPicking(passGate('editProgressions'));
    else if (navigation.isFocused() && addCurrentChord(insertInto)) navigation.goBack();
  }

  return (
    <>
      <View style={styles.actions}>
        <Button label={t('builder.explore')} onPress={explore} style={styles.action} />
        <Button
          kind="primary"
          label={t('builder.addToProgression')}
          locked={locked('editProgressions')}
          onPress={add}
          style={styles.action}
        />
      </View>
      {picking && (
        <ProgressionPicker
          onClose={() => setPicking(false)}
          onOpen={(id) => navigation.navigate('Designer', { id })}
        />
      )}
    </>
  );
}

export default memo(BuilderActions);

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  action: { flex: 1, paddingHorizontal: SPACE.sm },
});
