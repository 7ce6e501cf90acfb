import { useTranslation } from 'react-i18next';

import { useLocks } from '../../stores/gate';
import ChipGroup from '../ChipGroup';

export default function FamilyChips({ families, ...props }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const options = families.map((value) => ({
    value,
    label: t(`family.${value}`),
    locked: locked('family', value),
  }));
  return <ChipGroup label={t('voicing.family')} options={options} {...props} />;
}
