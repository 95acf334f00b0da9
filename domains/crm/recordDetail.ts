import type { Direction, InteractionKind } from "../interactions/interaction";
import type { CrmRecord } from "./crmRecord";
import type { OpportunitySnapshot } from "./opportunity";

/** One past interaction with a record, from Ringnote or entered in Salesforce. */
export type HistoryEntry = {
  /** The interaction id, or the id of the Salesforce Task or Event. */
  id: string;
  source: "ringnote" | "salesforce";
  /** `task` is a Salesforce Task that is neither a call nor an email. */
  kind: InteractionKind | "task";
  direction: Direction | null;
  subject: string | null;
  summary: string | null;
  occurredAt: number;
  durationSec: number;
  /** Who had the interaction. */
  ownerName: string | null;
  /** Set when the caller may open the interaction's detail screen. */
  interactionId: string | null;
};

export type RecordDetail = {
  record: CrmRecord;
  /** Open opportunities: those with the contact in a role first, then the account's others. */
  opportunities: OpportunitySnapshot[];
  /** Newest first. */
  history: HistoryEntry[];
  /** False when Salesforce could not be asked, so `history` lacks its own Tasks and Events. */
  isHistoryComplete: boolean;
};
