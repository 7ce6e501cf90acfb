import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useScreenShape } from '../../utils/useScreenShape';
import Button from '../Button';
import FamilyChips from '../chord/FamilyChips';

// A page leaves a part of the last one in view.
const PAGE = 0.75;

/** The families on one line, with an arrow to those that are out of view. A tablet shows them all. */
function FamilyStrip({ style, ...chips }) {
  const { t } = useTranslation();
  const { wide } = useScreenShape();
  const scroller = useRef(null);
  const place = useRef({ x: null, view: 0, content: 0 });
  const [arrow, setArrow] = useState('more');
  if (wide) return <FamilyChips hideLabel {...chips} style={style} />;

  function measure(changes) {
    const { x, view, content } = Object.assign(place.current, changes);
    if (view === 0 || content === 0) return;
    setArrow(content <= view ? null : x + view >= content - 1 ? 'back' : 'more');
    if (x !== null) return;
    // The chips are about equally wide, so the chosen one's share of the way brings it into view.
    const share = (chips.families.indexOf(chips.selected) + 0.5) / chips.families.length;
    place.current.x = Math.max(0, share * content - view / 2);
    scroller.current.scrollTo({ x: place.current.x, animated: false });
  }

  function turnPage() {
    const { x, view } = place.current;
    scroller.current.scrollTo({ x: arrow === 'more' ? x + PAGE * view : 0 });
  }

  return (
    <View style={[styles.strip, style]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => measure({ x: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => measure({ view: nativeEvent.layout.width })}
        onContentSizeChange={(content) => measure({ content })}
      >
        <FamilyChips hideLabel {...chips} />
      </ScrollView>
      {arrow && (
        <Button
          iconOnly
          kind="quiet"
          icon={arrow === 'more' ? ChevronRight : ChevronLeft}
          label={t('explorer.moreFamilies')}
          onPress={turnPage}
          style={styles.arrow}
        />
      )}
    </View>
  );
}

export default memo(FamilyStrip);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  arrow: { marginRight: -SPACE.sm },
});
