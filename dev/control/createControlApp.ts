import express, { type Express } from "express";
import type { DeviceCommand, DeviceCommandPage } from "../deviceCommand";
import type { ControlContext } from "./panel";
import { PANEL_FACTORIES } from "./panels/panels";
import { renderPage } from "./renderPage";

/** Serves the control page, and the commands that it queues for the dev apps. */
export const createControlApp = (options: Omit<ControlContext, "sendDeviceCommand">): Express => {
  const commands: DeviceCommand[] = [];
  const context: ControlContext = {
    ...options,
    sendDeviceCommand: (command) => commands.push(command),
  };
  const app = express();

  app.get("/", async (request, response) => {
    const panels = await Promise.all(PANEL_FACTORIES.map((createPanel) => createPanel(context)));
    const { status } = request.query;
    response.type("html").send(renderPage(panels, typeof status === "string" ? status : null));
  });

  app.post("/actions/:panelIndex/:actionIndex", express.urlencoded(), async (request, response) => {
    const { panelIndex, actionIndex } = request.params;
    const panel = await PANEL_FACTORIES[Number(panelIndex)]?.(context);
    const action = panel?.actions[Number(actionIndex)];
    if (!action) return void response.sendStatus(404);
    let status = `Done: ${action.label}`;
    try {
      await action.run(request.body ?? {});
    } catch (error) {
      status = `Failed: ${String(error)}`;
    }
    response.redirect(303, `/?${new URLSearchParams({ status })}#panel-${panelIndex}`);
  });

  app.get("/device-commands", (request, response) => {
    const startIndex = Number(request.query.startIndex ?? commands.length);
    const page: DeviceCommandPage = {
      commands: commands.slice(startIndex),
      nextIndex: commands.length,
    };
    response.set("Access-Control-Allow-Origin", "*").json(page);
  });

  return app;
};
