import { Router } from "express";

const PAGE = `<!doctype html><title>Returning to Ringnote</title><script>
  if (window.opener) {
    window.opener.postMessage({ consentRedirectUrl: location.href }, "*");
  } else {
    location.replace("ringnote://oauth" + location.search);
  }
</script>`;

/** Stands in for the `ringnote://oauth` link, which the browser preview cannot receive. */
export const createConsentReturnPage = (): { router: Router } => ({
  router: Router().get("/oauth", (_request, response) => void response.type("html").send(PAGE)),
});
