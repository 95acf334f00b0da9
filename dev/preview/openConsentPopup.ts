const CLOSE_POLL_INTERVAL_MS = 200;

/** Stands in for the system's consent browser. Resolves to null when the popup is closed. */
export const openConsentPopup = (url: string): Promise<string | null> =>
  new Promise((resolve) => {
    const popup = window.open(url, "consent", "width=420,height=640");
    let redirectUrl: string | null = null;

    const handleMessage = ({ data }: MessageEvent<{ consentRedirectUrl?: string }>): void => {
      if (!data.consentRedirectUrl) return;
      redirectUrl = data.consentRedirectUrl;
      popup?.close();
    };
    window.addEventListener("message", handleMessage);

    const timer = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(timer);
      window.removeEventListener("message", handleMessage);
      resolve(redirectUrl);
    }, CLOSE_POLL_INTERVAL_MS);
  });
