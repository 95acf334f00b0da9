export type FakeService = "mail" | "calendar";

export type FakeAccount = {
  /** Google's `sub` or Microsoft's `oid`. */
  id: string;
  tenantId: string;
  email: string;
  name: string;
  /** False: the provider is not authoritative for `email`. */
  isEmailVerified: boolean;
  /** True: the organization lets no user consent to mail or calendar access. */
  requiresAdminApproval: boolean;
};

export type NewFakeAccount = Pick<FakeAccount, "email"> & Partial<FakeAccount>;

/** What the user chooses on the consent page. */
export type ConsentDecision =
  "allow" | "allow_mail" | "allow_calendar" | "deny" | "require_admin_approval";

/** `throttled` is Google's 403 `rateLimitExceeded` and Graph's 429. */
export type ApiFailure = "unauthenticated" | "forbidden" | "throttled" | "unavailable";

export type ApiFault = {
  failure: ApiFailure;
  /** Default: both services. */
  service?: FakeService;
  /** How many requests fail. Default: 1. */
  count?: number;
  /** How many requests succeed before the first failure. Default: 0. */
  skipCount?: number;
  /** Called for each request that fails. */
  onFire?: () => void;
};
