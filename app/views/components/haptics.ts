import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { logError } from "../../adapters/logger";

export const playSaveHaptic = (): void => {
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) =>
    logError("Haptic feedback failed", error),
  );
};
