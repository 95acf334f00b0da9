import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { ServerSettings } from "../../core/settings";
import {
  AccessTokenRejectedError,
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
  ResourceNotFoundError,
} from "../errors";
import { getProviderSettings } from "../providerSettings";
import { getRetryAfterMs } from "../retryAfter";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Without this preference on every request, an item's id changes when it moves. */
const IMMUTABLE_ID_PREFERENCE = 'IdType="ImmutableId"';

/** The id of a message that was stored from a Gmail mailbox is malformed here. */
const NOT_FOUND_CODES = ["ErrorItemNotFound", "ErrorFolderNotFound", "ErrorInvalidIdMalformed"];

export type GraphPage<Item> = { value: Item[]; "@odata.nextLink"?: string };

export type GraphRequest = {
  /** A path under `/v1.0`, such as `/me/messages`, or an `@odata.nextLink`. */
  path: string;
  query?: Record<string, string>;
  /** Further values of the `Prefer` header. */
  preferences?: string[];
};

const toProviderError = async (response: Response): Promise<Error> => {
  const body = (await response.json().catch(() => null)) as { error?: { code?: string } } | null;
  const code = body?.error?.code ?? "";
  const message = `Microsoft Graph answered with status ${response.status} and code "${code}"`;

  if (response.status === 401) return new AccessTokenRejectedError(message);
  if (response.status === 429) {
    return new ProviderThrottledError(message, getRetryAfterMs(response.headers));
  }
  if (code === "ErrorAccessDenied") return new CredentialRevokedError(message);
  // A 404 with another code concerns the whole mailbox and does not prove that an item is deleted.
  if (NOT_FOUND_CODES.includes(code)) return new ResourceNotFoundError(message);
  return new ProviderUnavailableError(message);
};

const buildUrl = (graphOrigin: string, { path, query = {} }: GraphRequest): URL => {
  const url = new URL(path.startsWith("/") ? `${graphOrigin}/v1.0${path}` : path);
  if (url.origin !== new URL(graphOrigin).origin) {
    throw new ProviderUnavailableError("Parameter `path` links to an origin other than Graph's");
  }
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, value));
  return url;
};

const throwUnavailable = (): never => {
  throw new ProviderUnavailableError("The Microsoft Graph request got no complete response");
};

/** Sends one GET request, and returns its JSON or throws an error of `providers/errors.ts`. */
export const requestGraph = async <Data>(
  settings: ServerSettings,
  accessToken: string,
  request: GraphRequest,
): Promise<Data> => {
  const url = buildUrl(getProviderSettings(settings, "microsoft").graphOrigin, request);
  const response = await fetch(url, {
    headers: {
      Authorization: `Bearer ${accessToken}`,
      Prefer: [IMMUTABLE_ID_PREFERENCE, ...(request.preferences ?? [])].join(", "),
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(throwUnavailable);
  if (!response.ok) throw await toProviderError(response);
  return (await response.json().catch(throwUnavailable)) as Data;
};
