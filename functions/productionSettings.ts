import { object, string } from "yup";
import type { ServerSettings } from "./core/settings";

const requiredText = string().required();
const oauthClientSchema = object({ clientId: requiredText, clientSecret: requiredText });

/** The JSON in the secret `RINGNOTE_SECRETS`. A provider that is left out is not offered. */
const secretsSchema = object({
  tokenEncryptionKey: requiredText.matches(
    /^[A-Za-z0-9+/]{43}=$/,
    "${path} must be 32 bytes in base64",
  ),
  salesforce: oauthClientSchema.nullable().default(null),
  google: oauthClientSchema.nullable().default(null),
  microsoft: oauthClientSchema.nullable().default(null),
  slack: oauthClientSchema.shape({ signingSecret: requiredText }).nullable().default(null),
  languageModel: object({ baseUrl: requiredText, apiKey: requiredText, model: requiredText })
    .nullable()
    .default(null),
  apns: object({
    keyId: requiredText,
    teamId: requiredText,
    privateKey: requiredText,
    bundleId: requiredText,
  })
    .nullable()
    .default(null),
});

/** Adds the real providers' addresses to `secretValue`. Throws an error that names a missing field. */
export const createProductionSettings = (
  secretValue: unknown,
  functionsBaseUrl: string,
): ServerSettings => {
  const { salesforce, google, microsoft, slack, apns, ...secrets } =
    secretsSchema.validateSync(secretValue);
  return {
    ...secrets,
    functionsBaseUrl,
    appRedirectUrl: "ringnote://oauth",
    salesforce: salesforce && {
      ...salesforce,
      getLoginOrigin: (loginHost) => `https://${loginHost}`,
    },
    google: google && {
      ...google,
      issuer: "https://accounts.google.com",
      authorizationUrl: "https://accounts.google.com/o/oauth2/v2/auth",
      tokenUrl: "https://oauth2.googleapis.com/token",
      revocationUrl: "https://oauth2.googleapis.com/revoke",
      jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
      calendarRootUrl: "https://www.googleapis.com/",
      gmailRootUrl: "https://gmail.googleapis.com/",
    },
    microsoft: microsoft && {
      ...microsoft,
      loginOrigin: "https://login.microsoftonline.com",
      graphOrigin: "https://graph.microsoft.com",
    },
    slack: slack && { ...slack, origin: "https://slack.com" },
    apns: apns && {
      ...apns,
      productionOrigin: "https://api.push.apple.com",
      sandboxOrigin: "https://api.sandbox.push.apple.com",
    },
  };
};
