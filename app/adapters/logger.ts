/** Writes to the device log. It omits the error's message, which can quote a customer's data. */
export const logError = (message: string, error: unknown): void => {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  console.warn(message, error instanceof Error ? error.name : typeof error, code);
};
