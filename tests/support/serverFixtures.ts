import { connectSalesforce, type Crm } from "@ringnote/dev/seed/connectSalesforce";
import { createTeam, type Team } from "@ringnote/dev/seed/createTeam";
import { test as baseTest } from "vitest";
import { createTestServer, type TestServer } from "./createTestServer";

type Fixtures = { server: TestServer; team: Team; crm: Crm };

/** Each test gets its own project, fakes and clock. A fixture is built only if the test names it. */
export const test = baseTest.extend<Fixtures>({
  server: async ({ task: _task }, use) => {
    const server = await createTestServer();
    await use(server);
    await server.stop();
  },
  team: async ({ server }, use) => use(await createTeam(server)),
  crm: async ({ server, team }, use) => use(await connectSalesforce(server, team)),
});
