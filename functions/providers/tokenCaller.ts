/** Runs one request with a valid access token. */
export type TokenCaller = <Result>(
  request: (credential: { accessToken: string }) => Promise<Result>,
) => Promise<Result>;
