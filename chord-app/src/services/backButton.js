import { BackHandler } from 'react-native';

/** Gives Back to `close`, whenever `isInFront`, until the returned function is called. */
export function onBackButton(close, isInFront = () => true) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    if (!isInFront()) return false;
    close();
    return true;
  });
  return () => subscription.remove();
}

/** On a phone the navigator hears Back by itself. */
export const followScreens = () => {};
