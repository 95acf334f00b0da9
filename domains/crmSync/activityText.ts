import type { Interaction, Outcome } from "../interactions/interaction";

const OUTCOME_LABELS: Record<Outcome, string> = {
  connected: "Connected",
  voicemail: "Voicemail",
  no_answer: "No answer",
  follow_up: "Follow up",
};

const getCounterpartName = (interaction: Interaction): string =>
  interaction.matchedRecordName ?? "customer";

export const getSubject = (interaction: Interaction): string => {
  const name = getCounterpartName(interaction);
  const { kind, direction, subject } = interaction;
  switch (kind) {
    case "call":
      if (direction === "missed") return `Missed call from ${name}`;
      return direction === "inbound" ? `Call from ${name}` : `Call to ${name}`;
    case "text":
      return direction === "outbound" ? `Text to ${name}` : `Text from ${name}`;
    case "email":
      return `Email: ${subject || "(no subject)"}`;
    case "meeting":
      return subject || `Meeting with ${name}`;
  }
};

export const getCancelledSubject = (subject: string): string => `Cancelled: ${subject}`;

export const getFollowUpSubject = (interaction: Interaction): string =>
  `Follow up with ${getCounterpartName(interaction)}`;

export const getCallDisposition = ({ outcome, direction }: Interaction): string | null => {
  if (outcome) return OUTCOME_LABELS[outcome];
  return direction === "missed" ? "Missed" : null;
};
