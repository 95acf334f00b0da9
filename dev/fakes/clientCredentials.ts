/** The app registrations that the fakes accept. */
export const SALESFORCE_CLIENT = {
  clientId: "dev-salesforce-client",
  clientSecret: "dev-salesforce-secret",
};
export const GOOGLE_CLIENT = { clientId: "dev-google-client", clientSecret: "dev-google-secret" };
export const MICROSOFT_CLIENT = {
  clientId: "dev-microsoft-client",
  clientSecret: "dev-microsoft-secret",
};
export const SLACK_CLIENT = {
  clientId: "dev-slack-client",
  clientSecret: "dev-slack-secret",
  signingSecret: "dev-slack-signing-secret",
};
export const LANGUAGE_MODEL_CLIENT = { apiKey: "dev-model-key", model: "dev-model" };
