import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, HEADER_HEIGHT, SPACE } from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';
import StatusBanners from './StatusBanners';

/**
 * A screen's frame: its header and banners, clear of the notch. A `pushed` screen has no tab bar
 * under it, so it keeps clear of the home bar too. `title` is text, or a control in its place.
 */
export default function Page({
  title,
  subtitle,
  action,
  onBack,
  pushed = Boolean(onBack),
  children,
}) {
  const { t } = useTranslation();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: pushed ? bottom : 0,
  };
  return (
    <View style={[styles.page, insets]}>
      <View style={[styles.header, onBack && styles.withBack]}>
        {onBack && (
          <Button
            iconOnly
            kind="quiet"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <AppText role="heading" size={pushed ? 'large' : 'title'} color="gold" bold>
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle && (
            <AppText size="small" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      <StatusBanners />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.goldRule,
  },
  withBack: { paddingLeft: SPACE.xs, gap: SPACE.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
});
