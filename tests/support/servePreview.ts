import path from "node:path";
import { getPort, type StackAddress } from "@ringnote/dev/network";
import { BUILD_DIRECTORY } from "@ringnote/dev/stack/directories";
import { runExpo } from "@ringnote/dev/stack/expo";
import { listen } from "@ringnote/dev/stack/listen";
import express from "express";

/** Builds the browser preview and serves it on the preview port of `address`. */
export const servePreview = async (address: StackAddress) => {
  const directory = path.join(BUILD_DIRECTORY, `preview-${address.portBase}`);
  await runExpo("dev/preview", [
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    directory,
  ]);
  const server = await listen(address.host, getPort(address, "preview"));
  server.setHandler(
    express()
      .get("/favicon.ico", (_request, response) => void response.sendStatus(204))
      .use(express.static(directory, { dotfiles: "allow" }))
      .use((_request, response) => response.sendFile("index.html", { root: directory })),
  );
  return server;
};
