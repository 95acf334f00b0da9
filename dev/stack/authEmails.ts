import type { DevServer } from "./devServer";

type AuthEmail = { email: string; requestType: "VERIFY_EMAIL" | "PASSWORD_RESET"; oobLink: string };

/** Returns the emails that the Auth emulator would have sent and whose links are still unused. */
export const listAuthEmails = async ({ context }: DevServer): Promise<AuthEmail[]> => {
  const { projectId } = context.auth.app.options;
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const response = await fetch(`${origin}/emulator/v1/projects/${projectId}/oobCodes`);
  return ((await response.json()) as { oobCodes: AuthEmail[] }).oobCodes;
};
