import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SPACE, TOUCH_TARGET } from '../constants/tokens';
import AppText from './AppText';
import LockBadge from './LockBadge';
import Tappable from './Tappable';

// The fill and the ink of each kind, as keys of COLORS.
const KINDS = {
  primary: ['purple', 'text'],
  plain: ['raised', 'text'],
  play: ['teal', 'onBright'],
  transport: ['control', 'text'],
  quiet: ['clear', 'lilac'],
  danger: ['clear', 'error'],
};

/** A pill with a label, or with `iconOnly` a round button that keeps its label for readers. */
export default function Button({
  label,
  icon: Icon,
  iconOnly,
  kind = 'plain',
  locked,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const [, ink] = KINDS[kind];
  const name = props['aria-label'] ?? label;
  return (
    <Tappable
      {...props}
      aria-label={locked ? t('common.locked', { label: name }) : name}
      style={[styles.button, !iconOnly && styles.labelled, fills[kind], style]}
    >
      {Icon && <Icon size={20} color={COLORS[ink]} />}
      {!iconOnly && (
        <AppText size="small" color={ink} bold style={styles.label}>
          {label}
        </AppText>
      )}
      {locked && <LockBadge />}
    </Tappable>
  );
}

const fills = StyleSheet.create(
  Object.fromEntries(
    Object.entries(KINDS).map(([kind, [fill]]) => [kind, { backgroundColor: COLORS[fill] }])
  )
);

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderRadius: TOUCH_TARGET },
  labelled: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
