import path from "node:path";
import { getPort } from "@ringnote/dev/network";
import { BUILD_DIRECTORY } from "@ringnote/dev/stack/directories";
import { runExpo } from "@ringnote/dev/stack/expo";
import { listen } from "@ringnote/dev/stack/listen";
import { TEST_ADDRESS } from "@ringnote/dev/stack/stackAddress";
import { DEV_FUNCTIONS_ENTRY_PATH, startEmulators } from "@ringnote/dev/stack/startEmulators";
import express from "express";

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, "preview");

const servePreview = async () => {
  await runExpo("dev/preview", [
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    PREVIEW_DIRECTORY,
  ]);
  const server = await listen(TEST_ADDRESS.host, getPort(TEST_ADDRESS, "preview"));
  server.setHandler(
    express()
      .get("/favicon.ico", (_request, response) => void response.sendStatus(204))
      .use(express.static(PREVIEW_DIRECTORY, { dotfiles: "allow" }))
      .use((_request, response) => response.sendFile("index.html", { root: PREVIEW_DIRECTORY })),
  );
  return server;
};

/** Starts the three emulators and serves a build of the browser preview. */
const startBrowserStack = async () => {
  const services = await Promise.all([
    startEmulators(TEST_ADDRESS, DEV_FUNCTIONS_ENTRY_PATH),
    servePreview(),
  ]);
  return async () => void (await Promise.all(services.map(({ stop }) => stop())));
};

export default startBrowserStack;
