import { Router } from "express";
import { PORT_OFFSETS } from "../network";

// A phone's browser opens an app link only from a tap, and cannot tell which app opened the page.
const PAGE = `<!doctype html><title>Returning to Ringnote</title>
<meta name="viewport" content="width=device-width">
<body style="font: 20px/3 system-ui; text-align: center">
<p><a id="build">Return to the development build</a>
<p><a id="expoGo">Return to Expo Go</a>
<script>
  const metroPort = Number(location.port) + ${PORT_OFFSETS.metro - PORT_OFFSETS.consentReturn};
  const expoGoOrigin = "exp://" + location.hostname + ":" + metroPort;
  document.getElementById("build").href = "ringnote://oauth" + location.search;
  document.getElementById("expoGo").href = expoGoOrigin + "/--/oauth" + location.search;
  window.opener?.postMessage({ consentRedirectUrl: location.href }, "*");
</script>`;

/** Stands in for the `ringnote://oauth` link, which the browser preview and Expo Go cannot receive. */
export const createConsentReturnPage = (): { router: Router } => ({
  router: Router().get("/oauth", (_request, response) => void response.type("html").send(PAGE)),
});
