import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export default {
  /** A light tap under the finger. A device that cannot give one is no reason to stop. */
  tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
