import { leadingOptions } from '../../engine';
import { useSettingsStore } from '../../stores/settingsStore';
import { useProgression } from '../../stores/voicedSteps';

/** The options under which the next edit of a progression will be led. */
export function useLeadingOptions(id) {
  const reach = useSettingsStore((settings) => settings.reach);
  return useProgression(id, ({ progression }) => leadingOptions(progression, reach));
}
