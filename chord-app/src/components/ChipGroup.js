import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { useStableCallback } from '../utils/useStableCallback';
import AppText from './AppText';
import Chip from './Chip';

/**
 * One choice among `options`, or several if `selected` is an array. An option is
 * `{ value, label, spoken?, locked?, disabled? }`. The chips wrap, fill `columns`, or `scroll`.
 */
export default function ChipGroup({
  label,
  hideLabel,
  options,
  selected,
  onSelect,
  columns,
  scroll,
  music,
  style,
}) {
  const { t } = useTranslation();
  const select = useStableCallback(onSelect);
  const several = Array.isArray(selected);
  const isBare = hideLabel && !scroll;
  const chips = (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, !scroll && styles.wrapped, isBare && style]}
    >
      {options.map(({ spoken, ...option }, index) => (
        <Chip
          key={index}
          {...option}
          spoken={option.locked ? t('common.locked', { label: spoken ?? option.label }) : spoken}
          role={several ? 'checkbox' : 'radio'}
          selected={several ? selected.includes(option.value) : selected === option.value}
          music={music}
          // Just too wide for one more column; the chips then grow to fill the row.
          basis={columns && `${100 / (columns + 1)}%`}
          onSelect={select}
        />
      ))}
    </View>
  );
  if (isBare) return chips;
  return (
    <View style={[styles.group, style]}>
      {!hideLabel && (
        <AppText size="caption" color="muted">
          {label}
        </AppText>
      )}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  chips: { flexDirection: 'row', gap: SPACE.xs },
  wrapped: { flexWrap: 'wrap' },
});
