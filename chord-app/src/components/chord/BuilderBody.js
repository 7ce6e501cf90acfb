import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useLocks } from '../../stores/gate';
import Button from '../Button';
import ChordControls from './ChordControls';
import ChordReadout from './ChordReadout';
import Keyboard61 from './Keyboard61';

/** The `current` chord: its controls, which scroll, over its symbol and keys, which stay in view. */
function BuilderBody({ current, onChange, onShift, onPlay, onEditNotes }) {
  const { chord, voicing, isPicked, family } = current;
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
        <ChordControls
          chord={chord}
          spread={isPicked && family !== 'standard' ? null : chord.spread}
          onChange={onChange}
          onShift={onShift}
        />
      </ScrollView>
      <ChordReadout chord={chord} voicing={voicing} onPlay={onPlay}>
        <EditButton onPress={onEditNotes} />
      </ChordReadout>
      <Keyboard61 chord={chord} voicing={voicing} />
    </>
  );
}

export default memo(BuilderBody);

const EditButton = memo(function EditButton({ onPress }) {
  const { t } = useTranslation();
  const locked = useLocks();
  return (
    <Button
      iconOnly
      icon={Pencil}
      label={t('notes.edit')}
      locked={locked('editNotes')}
      onPress={onPress}
    />
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
