import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { chordSymbol } from '../../engine';
import { refusalText } from '../../utils/refusalText';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

/** Steps as a chart: "C | G Am | F | /". A bar is kept on one line. */
function inBars({ steps, beatsPerBar }) {
  const bars = [];
  let beat = 0;
  for (const { chord, durationBeats } of steps) {
    (bars[Math.floor(beat / beatsPerBar)] ??= []).push(chordSymbol(chord));
    beat += durationBeats;
  }
  const length = Math.ceil(beat / beatsPerBar);
  return Array.from({ length }, (_, bar) => bars[bar]?.join('\u00a0') ?? '/').join('\u00a0| ');
}

function firstOfEach(entries) {
  const seen = new Set();
  return entries.filter(({ text }) => !seen.has(text) && seen.add(text));
}

function Section({ title, text, ...look }) {
  if (!text) return null;
  return (
    <View>
      <AppText role="heading" size="caption" color="muted" bold>
        {title}
      </AppText>
      <AppText size="small" music {...look}>
        {text}
      </AppText>
    </View>
  );
}

/** What a Chart will add, and what it will not, for the user to say yes to. */
export default function ChartPreview({ chart, onAdd, onClose }) {
  const { t } = useTranslation();
  const listed = (entries, say = (entry) => entry.text) =>
    firstOfEach(entries)
      .map((entry) => t('preview.line', { line: entry.line, text: say(entry) }))
      .join('\n');
  const whyUnread = ({ text, cause }) =>
    refusalText(t, text, cause ?? { reason: 'amongWords', parts: [] });
  return (
    <Dialog
      title={t('preview.title', { count: chart.steps.length })}
      action={<Button kind="primary" label={t('common.add')} onPress={onAdd} />}
      onClose={onClose}
    >
      <ScrollView
        testID="preview"
        tabIndex={0}
        style={styles.list}
        contentContainerStyle={styles.sections}
      >
        <Section title={t('preview.unread')} text={listed(chart.unread, whyUnread)} color="error" />
        {chart.inferred && (
          <AppText size="small" color="amber" music>
            {t(`preview.notation.${chart.notation}`)}
          </AppText>
        )}
        <Section title={t('preview.guessed')} text={listed(chart.guessed)} color="amber" />
        <Section title={t('preview.steps')} text={inBars(chart)} testID="preview-steps" />
        <Section
          title={t('preview.skipped')}
          text={chart.skipped.map(({ text }) => text).join('\n')}
          color="muted"
          music={false}
        />
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Room for the focus ring that a keyboard brings.
  list: { margin: -SPACE.xs },
  sections: { gap: SPACE.md, padding: SPACE.xs },
});
