type OAuthClient = { clientId: string; clientSecret: string };

export type SalesforceSettings = OAuthClient & {
  /** Maps a login host, such as `login.salesforce.com`, to the origin that serves it. */
  getLoginOrigin: (loginHost: string) => string;
};

export type GoogleSettings = OAuthClient & {
  issuer: string;
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl: string;
  jwksUrl: string;
  calendarRootUrl: string;
  gmailRootUrl: string;
};

export type MicrosoftSettings = OAuthClient & { loginOrigin: string; graphOrigin: string };

export type SlackSettings = OAuthClient & { signingSecret: string; origin: string };

export type LanguageModelSettings = { baseUrl: string; apiKey: string; model: string };

export type ApnsSettings = {
  keyId: string;
  teamId: string;
  privateKey: string;
  bundleId: string;
  productionOrigin: string;
  sandboxOrigin: string;
};

/** A provider is null when the deployment does not configure it. */
export type ServerSettings = {
  /** The URL that the HTTPS functions are under, without a trailing slash. */
  functionsBaseUrl: string;
  /** Where the browser returns to after consent, such as `ringnote://oauth`. */
  appRedirectUrl: string;
  /** 32 bytes in base64. Encrypts stored OAuth tokens. */
  tokenEncryptionKey: string;
  salesforce: SalesforceSettings | null;
  google: GoogleSettings | null;
  microsoft: MicrosoftSettings | null;
  slack: SlackSettings | null;
  languageModel: LanguageModelSettings | null;
  apns: ApnsSettings | null;
};
