import { EncryptJWT, jwtDecrypt } from "jose";
import type { ServerSettings } from "../../core/settings";
import type { OAuthTokens } from "../../providers/oauthProvider";

const getKey = (settings: ServerSettings): Buffer =>
  Buffer.from(settings.tokenEncryptionKey, "base64");

/** Returns an AES-256-GCM JWE. It is bound to `documentPath`, so a copy elsewhere is rejected. */
export const encryptTokens = (
  settings: ServerSettings,
  documentPath: string,
  tokens: OAuthTokens,
): Promise<string> =>
  new EncryptJWT({ tokens })
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .setSubject(documentPath)
    .encrypt(getKey(settings));

export const decryptTokens = async (
  settings: ServerSettings,
  documentPath: string,
  ciphertext: string,
): Promise<OAuthTokens> => {
  const { payload } = await jwtDecrypt<{ tokens: OAuthTokens }>(ciphertext, getKey(settings), {
    subject: documentPath,
  });
  return payload.tokens;
};
