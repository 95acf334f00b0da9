// Expo compiles only the configuration file itself, so tsx loads the TypeScript that it imports.
const { require: requireTypeScript } = require("tsx/cjs/api");

const { createAppConfig } = requireTypeScript("../../app/app.config.ts", __filename);

const environment = {
  ...process.env,
  // index.ts connects to the emulators and does not read these two.
  FIREBASE_API_KEY: "unused",
  FIREBASE_PROJECT_ID: "unused",
  RINGNOTE_APP_ID: "app.ringnote.dev",
};

module.exports = { ...createAppConfig(environment, "../../app/assets"), name: "Ringnote Dev" };
