import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';

import { unpinStep } from '../../stores/stepEdits';
import Button from '../Button';
import { heard } from './heard';

/** Hands a pinned step back to voice-leading. */
export default function AutoButton({ id, step, voiced, locked }) {
  const { t } = useTranslation();
  const isSet = voiced.pinned || step.chord.octaveShift !== 0;
  return (
    <Button
      icon={PinOff}
      label={t('step.auto')}
      locked={locked && isSet}
      disabled={!isSet}
      onPress={() => heard(unpinStep, id, step.id)}
    />
  );
}
