import { useTranslation } from 'react-i18next';

import { SPELLINGS } from '../../engine';
import ChipGroup from '../ChipGroup';

const SIGNS = { flat: '♭', sharp: '♯' };

export default function SpellingChips({ spelling, onSelect }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('settings.spelling')}
      hideLabel
      music
      options={SPELLINGS.map((value) => ({
        value,
        label: SIGNS[value],
        spoken: t(`spelling.${value}`),
      }))}
      selected={spelling}
      onSelect={onSelect}
    />
  );
}
