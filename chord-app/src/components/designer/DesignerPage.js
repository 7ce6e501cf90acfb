import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import { passGate, useLocks } from '../../stores/gate';
import { exportProgression } from '../../stores/midiExport';
import { useProgression } from '../../stores/voicedSteps';
import { useScreenShape } from '../../utils/useScreenShape';
import AppText from '../AppText';
import Button from '../Button';
import Page from '../Page';
import RenameDialog from '../progressions/RenameDialog';
import Tappable from '../Tappable';

/** The Designer's frame: the progression's name, which renames it, and the export. */
export default function DesignerPage({ id, empty, onBack, children }) {
  const { t } = useTranslation();
  const { wide } = useScreenShape();
  const locked = useLocks();
  const progression = useProgression(id, ({ progression: { name } }) => ({ id, name }));
  const [renaming, setRenaming] = useState(false);
  const title = (
    <Tappable
      aria-label={`${t('common.rename')}: ${progression.name}`}
      onPress={() => setRenaming(passGate('editProgressions'))}
      style={styles.title}
    >
      <AppText
        size={wide ? 'large' : 'body'}
        color="gold"
        bold
        numberOfLines={2}
        style={styles.name}
      >
        {progression.name}
      </AppText>
      <View>
        <Pencil size={14} color={COLORS.muted} />
      </View>
    </Tappable>
  );
  const action = (
    <Button
      kind="primary"
      icon={Share}
      label={wide ? t('designer.export') : 'MIDI'}
      aria-label={t('designer.export')}
      accessibilityHint={empty ? t('designer.addFirst') : undefined}
      locked={locked('exportMidi')}
      disabled={empty}
      onPress={() => exportProgression(id)}
    />
  );
  return (
    <Page title={title} action={action} onBack={onBack}>
      {children}
      {renaming && <RenameDialog progression={progression} onClose={() => setRenaming(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
  },
  name: { flexShrink: 1 },
});
