/** A `demo-` project id keeps the Firebase tools from contacting a real project. */
export const DEV_PROJECT_ID = "demo-ringnote";

export const LOOPBACK_HOST = "127.0.0.1";

/** Each service listens on the stack's port base plus its offset. */
export const PORT_OFFSETS = {
  control: 0,
  preview: 1,
  metro: 2,
  auth: 3,
  firestore: 4,
  functions: 5,
  firestoreWebsocket: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
  consentReturn: 11,
  salesforce: 12,
  google: 13,
  microsoft: 14,
  slack: 15,
  languageModel: 16,
  fcm: 17,
  apns: 18,
} as const;

export type ServiceName = keyof typeof PORT_OFFSETS;

/** Where one set of emulators and fakes listens. */
export type StackAddress = { host: string; portBase: number };

export const getPort = ({ portBase }: StackAddress, service: ServiceName): number =>
  portBase + PORT_OFFSETS[service];

export const getOrigin = (address: StackAddress, service: ServiceName): string =>
  `http://${address.host}:${getPort(address, service)}`;

export const getFunctionsBaseUrl = (address: StackAddress): string =>
  `${getOrigin(address, "functions")}/${DEV_PROJECT_ID}/us-central1`;
