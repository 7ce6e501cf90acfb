import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import Button from './Button';

/** Minus and plus around a value. `onStep` gets -1 or 1. */
export default function Stepper({
  label,
  locked,
  canDecrease = true,
  canIncrease = true,
  onStep,
  children,
}) {
  const { t } = useTranslation();
  const button = (direction, icon, action, enabled) => (
    <Button
      iconOnly
      icon={icon}
      label={t(action, { label })}
      locked={locked && enabled}
      disabled={!enabled}
      onPress={() => onStep(direction)}
    />
  );
  return (
    <View style={styles.row}>
      {button(-1, Minus, 'common.decrease', canDecrease)}
      {children}
      {button(1, Plus, 'common.increase', canIncrease)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
