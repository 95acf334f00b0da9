/** What each fault must have done to count as fired. */
export const FAULT_LABELS = {
  networkLoss: "Network loss (phone rounds with work done offline)",
  appKill: "App killed between two storage writes",
  storageFull: "Storage write refused as full",
  storageCorruption: "Stored value corrupt at launch",
  wrongClock: "Call or text dated by a wrong device clock",
  functionKill: "Function killed while it held a lease",
  duplicateTrigger: "Trigger delivered twice",
  reorderedTrigger: "Trigger delivered after a later one of its document",
  crmResponseLoss: "CRM commit, then a timeout or a dropped connection",
  crmServerError: "CRM 5xx",
  crmRateLimit: "CRM rate limit",
  accountServerError: "Mail or calendar 5xx",
  accountRateLimit: "Mail or calendar rate limit",
  tokenExpiry: "Access token expired and was refreshed",
  tokenRotation: "Refresh token rotated",
  crmRevocation: "CRM grant revoked, then reconnected",
  accountRevocation: "Mail and calendar grant revoked, then reconnected",
};

export type FaultName = keyof typeof FAULT_LABELS;
export type FaultCounts = Record<FaultName, number>;

export const FAULT_NAMES = Object.keys(FAULT_LABELS) as FaultName[];

export const createFaultCounts = () =>
  Object.fromEntries(FAULT_NAMES.map((name) => [name, 0])) as FaultCounts;
