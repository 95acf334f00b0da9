export const PRODUCTION_LOGIN_HOST = "login.salesforce.com";
export const SANDBOX_LOGIN_HOST = "test.salesforce.com";

/** A My Domain name, its optional org type, and any of the domains that an org is served under. */
const MY_DOMAIN_PATTERN =
  /^([a-z0-9][a-z0-9-]*)(\.(?:sandbox|develop|scratch|trailblaze|demo))?(?:\.(?:my\.salesforce|my\.salesforce-setup|lightning\.force)\.com)?$/;

/**
 * Returns the login host for a My Domain name, a host, or a URL copied from the address bar.
 * Returns null for any host outside Salesforce, since the client secret is sent to the result.
 */
export const parseLoginHost = (input: string): string | null => {
  const host = input
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, "")
    .replace(/[/?#].*$/, "");
  if (host === PRODUCTION_LOGIN_HOST || host === SANDBOX_LOGIN_HOST) return host;

  const [, name, orgType] = MY_DOMAIN_PATTERN.exec(host) ?? [];
  if (!name) return null;
  return `${name}${orgType ?? (name.includes("--") ? ".sandbox" : "")}.my.salesforce.com`;
};
