import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** Takes a tab that is not selected out of the layout, and so out of the keyboard's focus order. */
export default function TabScene({ routeKey, keepAlive, children }) {
  const selected = useNavigationState(({ routes, index }) => routes[index].key === routeKey);
  return (
    <View style={selected ? styles.shown : styles.hidden}>
      {(selected || keepAlive) && children}
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
