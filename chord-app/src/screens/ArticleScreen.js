import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Page from '../components/Page';
import ReadingColumn from '../components/ReadingColumn';
import { SPACE } from '../constants/tokens';

/** A page of text that ships with the app. Its `article` is a group of locale keys. */
export default function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { article } = route.params;
  const sections = t(`${article}.sections`, { returnObjects: true });
  return (
    <Page title={t(`${article}.title`)} onBack={navigation.goBack}>
      <ReadingColumn tabIndex={0}>
        {Object.entries(sections).map(([key, { heading, text }]) => (
          <View key={key} style={styles.section}>
            <AppText role="heading" aria-level={2} bold>
              {heading}
            </AppText>
            <AppText size="small" color="muted" selectable>
              {text}
            </AppText>
          </View>
        ))}
      </ReadingColumn>
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.xs } });
