import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteStep, nudgeStep } from '../../stores/stepEdits';
import { useStep } from '../../stores/voicedSteps';
import Button from '../Button';

/** Moves a step among the others, or deletes it. */
export default function StepActions({ id, stepId, locked }) {
  const { t } = useTranslation();
  const ends = useStep(id, stepId, ({ index, isLast }) => ({ isFirst: index === 0, isLast }));
  return (
    <>
      <Button
        iconOnly
        icon={ArrowLeft}
        label={t('step.moveEarlier')}
        locked={locked && !ends?.isFirst}
        disabled={ends?.isFirst}
        onPress={() => nudgeStep(id, stepId, -1)}
      />
      <Button
        iconOnly
        icon={ArrowRight}
        label={t('step.moveLater')}
        locked={locked && !ends?.isLast}
        disabled={ends?.isLast}
        onPress={() => nudgeStep(id, stepId, 1)}
      />
      <Button
        iconOnly
        kind="danger"
        icon={Trash}
        label={t('common.delete')}
        locked={locked}
        onPress={() => deleteStep(id, stepId)}
      />
    </>
  );
}
