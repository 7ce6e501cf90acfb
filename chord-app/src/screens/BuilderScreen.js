import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import BuilderBody from '../components/chord/BuilderBody';
import SymbolField from '../components/chord/SymbolField';
import ErrorText from '../components/ErrorText';
import Page from '../components/Page';
import ProgressionPicker from '../components/progressions/ProgressionPicker';
import { SPACE } from '../constants/tokens';
import { passGate, useLocks } from '../stores/gate';
import { addCurrentChord } from '../stores/stepEdits';

/** The Builder tab, or with an `insertInto` progression the Designer's way to add a chord. */
export default function BuilderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const locked = useLocks();
  const [error, setError] = useState(null);
  const [picking, setPicking] = useState(false);
  const insertInto = route.params?.insertInto;

  const add = () => {
    if (!insertInto) setPicking(passGate('editProgressions'));
    else if (navigation.isFocused() && addCurrentChord(insertInto)) navigation.goBack();
  };

  return (
    <Page
      title={t(insertInto ? 'designer.addChord' : 'tabs.Builder')}
      onBack={insertInto && navigation.goBack}
      action={<SymbolField error={error} onError={setError} />}
    >
      <ErrorText style={styles.error}>{error}</ErrorText>
      <BuilderBody />
      <View style={styles.actions}>
        <Button
          label={t('builder.explore')}
          onPress={() => navigation.navigate(insertInto ? 'InsertExplorer' : 'Explorer')}
          style={styles.action}
        />
        <Button
          kind="primary"
          label={t('builder.addToProgression')}
          locked={locked('editProgressions')}
          onPress={add}
          style={styles.action}
        />
      </View>
      {picking && (
        <ProgressionPicker
          onClose={() => setPicking(false)}
          onOpen={(id) => navigation.navigate('Designer', { id })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  actions: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  action: { flex: 1, paddingHorizontal: SPACE.sm },
});
