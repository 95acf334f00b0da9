import { SECOND_MS } from "../shared/durations";
import type { Interaction } from "./interaction";

export const getEndedAt = (interaction: Pick<Interaction, "startedAt" | "durationSec">): number =>
  interaction.startedAt + interaction.durationSec * SECOND_MS;
