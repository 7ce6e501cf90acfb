import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { redo, undo } from '../../stores/progressionsStore';
import { useCanTravel } from '../../stores/undoStore';
import Button from '../Button';

export default function UndoButtons({ id, locked }) {
  const { t } = useTranslation();
  const [canUndo, canRedo] = [useCanTravel(id, 'undo'), useCanTravel(id, 'redo')];
  const button = (icon, label, enabled, act) => (
    <Button
      iconOnly
      kind="quiet"
      icon={icon}
      label={label}
      locked={locked && enabled}
      disabled={!enabled}
      onPress={() => act(id)}
    />
  );
  return (
    <View style={styles.pair}>
      {button(Undo, t('history.undo'), canUndo, undo)}
      {button(Redo, t('history.redo'), canRedo, redo)}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
