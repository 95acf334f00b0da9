const MAX_FRAME_COUNT = 4;

/** Returns log fields for `error` without its message, which can quote a customer's data. */
export const describeError = (error: unknown): Record<string, string> => {
  if (!(error instanceof Error)) return { errorName: typeof error };
  // The stack starts with the message, whose own lines can look like frames.
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return {
    errorName: error.name,
    errorCode: "code" in error ? String(error.code) : "",
    errorFrames: frames.slice(0, MAX_FRAME_COUNT).join("\n"),
  };
};
