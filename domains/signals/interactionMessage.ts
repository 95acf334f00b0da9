import type { Interaction } from "../interactions/interaction";
import type { Message } from "./signal";

/** Returns the text of `interaction` that is analysed, or null when nothing may be. */
export const getInteractionMessage = (interaction: Interaction): Message | null => {
  // The phone sets `ignored` at once, and `teamVisible` follows with the next CRM sync.
  if (!interaction.teamVisible || interaction.syncState === "ignored") return null;

  const { kind, email, subject, summary } = interaction;
  const direction = interaction.direction === "outbound" ? "outbound" : "inbound";
  if (kind === "email") {
    return email?.text || subject ? { direction, subject, body: email?.text ?? "" } : null;
  }
  if (!summary?.trim()) return null;
  return { direction: kind === "text" ? direction : "reported", subject: null, body: summary };
};
