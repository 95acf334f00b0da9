import { deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc } from "firebase/firestore";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import {
  ACCESS_TABLE,
  ACTIONS,
  SERVER_ONLY_FIXTURES,
  type AccessRow,
  type Action,
  type Fixture,
} from "./accessTable";
import {
  ACTORS,
  createRulesEnvironment,
  isAllowed,
  RULES,
  type Actor,
  type RulesEnvironment,
} from "./rulesEnvironment";

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.stop());

const sendRequest = (actor: Actor, action: Action, fixture: Fixture) => {
  const reference = doc(rules.clients[actor], fixture.path);
  const requests = {
    read: () => getDoc(reference),
    list: () => getDocs(query(reference.parent, ...(fixture.filters ?? []))),
    create: () => setDoc(reference, fixture.data),
    update: () => updateDoc(reference, fixture.update ?? fixture.data),
    delete: () => deleteDoc(reference),
  };
  return isAllowed(requests[action]());
};

const findAllowedActors = async (action: Action, buildFixture: AccessRow["buildFixture"]) => {
  const allowedActors: Actor[] = [];
  for (const actor of ACTORS) {
    // A removed member asks for what was their own.
    const fixture = buildFixture(actor === "removed" ? "removed" : "owner");
    await rules.writeAsServer(fixture.path, action === "create" ? null : fixture.data);
    if (await sendRequest(actor, action, fixture)) allowedActors.push(actor);
  }
  return allowedActors;
};

it("has a row for each collection that the rules name", () => {
  const collections = [...RULES.matchAll(/match \/(\w+)\/\{\w+\} /g)].map(([, name]) => name);
  const coveredCollections = ACCESS_TABLE.map(({ buildFixture }) =>
    buildFixture("owner").path.split("/").at(-2),
  );

  expect(new Set(coveredCollections)).toEqual(new Set(collections));
});

describe.each(ACCESS_TABLE)("$name", ({ buildFixture, allowed }) => {
  for (const action of ACTIONS) {
    const expectedActors = allowed[action] ?? [];
    it(`allows ${action} to ${expectedActors.join(", ") || "nobody"}`, async () => {
      expect(await findAllowedActors(action, buildFixture)).toEqual(expectedActors);
    });
  }
});

it.each(SERVER_ONLY_FIXTURES)("allows nobody any access to $path", async (fixture) => {
  const sendAsEveryActor = (action: Action) =>
    Promise.all(ACTORS.map((actor) => sendRequest(actor, action, fixture)));

  const results = await sendAsEveryActor("create");
  await rules.writeAsServer(fixture.path, fixture.data);
  for (const action of ["read", "list", "update", "delete"] as const) {
    results.push(...(await sendAsEveryActor(action)));
  }

  expect(results).not.toContain(true);
});
