import { BackHandler } from 'react-native';

/** Gives Android's back button to `action` until the returned function is called. */
export function onBackButton(action) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    action();
    return true;
  });
  return () => subscription.remove();
}
