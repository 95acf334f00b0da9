import { expect, test } from "vitest";
import { createProductionSettings } from "../productionSettings";

const BASE_URL = "https://functions.example";
const tokenEncryptionKey = Buffer.alloc(32).toString("base64");

test("a provider that the secret leaves out is not configured", () => {
  expect(createProductionSettings({ tokenEncryptionKey }, BASE_URL)).toMatchObject({
    salesforce: null,
    google: null,
    microsoft: null,
    slack: null,
    languageModel: null,
    apns: null,
  });
});

test("an incomplete provider is refused with the name of the missing field", () => {
  expect(() =>
    createProductionSettings({ tokenEncryptionKey, google: { clientId: "id" } }, BASE_URL),
  ).toThrow("google.clientSecret");
});

test("an encryption key of the wrong length is refused", () => {
  expect(() => createProductionSettings({ tokenEncryptionKey: "c2hvcnQ=" }, BASE_URL)).toThrow(
    "32 bytes",
  );
});
