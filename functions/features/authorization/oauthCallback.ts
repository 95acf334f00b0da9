import type { HttpEndpoint } from "../../core/feature";
import { CALLBACK_FUNCTION_NAME } from "../../providers/providerSettings";

const FORWARDED_PARAMETERS = ["state", "code", "error", "error_description"];

const APPROVED_TEXT = "Ringnote is approved. Your team can now connect mail and calendar.";
const NOT_COMPLETED_TEXT = "Nothing was connected. Open Ringnote and try again.";

/**
 * Returns the provider's answer to the app, which completes the flow as the signed-in member. The
 * code is useless without the client secret and the PKCE verifier, which stay on the server.
 */
export const oauthCallbackEndpoint: HttpEndpoint = {
  functionName: CALLBACK_FUNCTION_NAME,
  handle: async (context, { query }, response) => {
    response.set({ "Cache-Control": "no-store", "Referrer-Policy": "no-referrer" });

    // Microsoft's administrator approval page returns here without a flow.
    if (!query.state) {
      const isApproved = query.admin_consent === "True" && !query.error;
      response.status(isApproved ? 200 : 400).type("text/plain");
      response.send(isApproved ? APPROVED_TEXT : NOT_COMPLETED_TEXT);
      return;
    }

    const appUrl = new URL(context.settings.appRedirectUrl);
    for (const name of FORWARDED_PARAMETERS) {
      const value = query[name];
      if (typeof value === "string") appUrl.searchParams.set(name, value);
    }
    response.redirect(appUrl.href);
  },
};
