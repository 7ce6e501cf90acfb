import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether a phone's own keyboard is up. */
export function useIsTyping() {
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return typing;
}
