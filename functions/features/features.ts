import type { Feature } from "../core/feature";

export const FEATURES: Feature[] = [
  // Accounts and connections

  // Salesforce

  // Calendar, briefings and push

  // Mail and suggestions

  // Signals, alerts and competitors

  // Reports and risk

  // Chat
];
