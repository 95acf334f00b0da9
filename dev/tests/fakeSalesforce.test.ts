import { createHash } from "node:crypto";
import express from "express";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SALESFORCE_CLIENT } from "../fakes/clientCredentials";
import {
  createFakeSalesforceServer,
  type FakeSalesforceServer,
} from "../fakes/salesforce/createFakeSalesforceServer";
import type { NewOrgOptions } from "../fakes/salesforce/createOrgState";
import { toLongId } from "../fakes/salesforce/salesforceId";
import { LOOPBACK_HOST } from "../network";
import { seedCustomers } from "../seed/customers";
import { listen, type HttpServer } from "../stack/listen";

let server: HttpServer;
let fake: FakeSalesforceServer;

beforeAll(async () => {
  server = await listen(LOOPBACK_HOST, 0);
  fake = createFakeSalesforceServer({ origin: server.origin, getTime: Date.now });
  server.setHandler(express().use(fake.router));
});
afterAll(() => server.stop());

const createOrg = (options?: NewOrgOptions) => {
  const org = fake.createOrg(options);
  const userId = org.adminUserId;
  const ids = seedCustomers(org, { rep: userId, secondRep: userId, thirdRep: userId }, Date.now());
  const tokens = org.issueTokens();
  const send = async (method: string, path: string, body?: object) => {
    const response = await fetch(`${server.origin}/services/data/v66.0${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${tokens.accessToken}`,
        "Content-Type": "application/json",
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse((await response.text()) || "null") };
  };
  const query = async (soql: string, resource = "query") =>
    (await send("GET", `/${resource}?q=${encodeURIComponent(soql)}`)).body;
  return { org, tokens, send, query, ...ids };
};

const requestToken = (form: Record<string, string>) =>
  fetch(`${server.origin}/services/oauth2/token`, {
    method: "POST",
    body: new URLSearchParams({
      client_id: SALESFORCE_CLIENT.clientId,
      client_secret: SALESFORCE_CLIENT.clientSecret,
      ...form,
    }),
  });

test("the id suffix encodes the upper-case characters", () => {
  expect(toLongId("001A0000006Vm9r")).toBe("001A0000006Vm9rIAC");
});

describe("OAuth", () => {
  test.each([
    ["a".repeat(43), 200],
    ["b".repeat(43), 400],
  ])("exchanging a code with the verifier %s gives status %i", async (verifier, status) => {
    const redirectUri = `${server.origin}/callback`;
    const query = new URLSearchParams({
      response_type: "code",
      client_id: SALESFORCE_CLIENT.clientId,
      redirect_uri: redirectUri,
      code_challenge: createHash("sha256").update("a".repeat(43)).digest("base64url"),
      code_challenge_method: "S256",
    });
    const callbackUrl = createOrg().org.approveAuthorization(`${server.origin}/?${query}`);

    const response = await requestToken({
      grant_type: "authorization_code",
      code: new URL(callbackUrl).searchParams.get("code")!,
      redirect_uri: redirectUri,
      code_verifier: verifier,
    });

    expect(response.status).toBe(status);
  });

  test("reusing a replaced refresh token revokes the grant", async () => {
    const { org, tokens } = createOrg();
    const form = { grant_type: "refresh_token", refresh_token: tokens.refreshToken };

    await requestToken(form);
    await requestToken(form);

    expect(org.getGrantCount()).toBe(0);
  });
});

describe("SOQL", () => {
  test("evaluates nested conditions, escapes and parent fields", async () => {
    const { records } = await createOrg().query(
      `SELECT LastName, Account.Name FROM Contact
       WHERE (LastName = 'o\\'brien' OR LastName LIKE 'Ra%') AND (NOT Email = null)
       AND CreatedDate > 2020-01-01T00:00:00Z ORDER BY LastName DESC`,
    );

    expect(records).toMatchObject([
      { LastName: "Raman", Account: { Name: "Larkfield Logistics" } },
      { LastName: "O'Brien" },
    ]);
  });

  test.each([
    ["SELECT Nope FROM Lead", "INVALID_FIELD"],
    ["SELECT Id FROM Task WHERE Description = 'x'", "INVALID_FIELD"],
    ["SELECT Id FROM Task WHERE ActivityDate = '2027-01-01'", "INVALID_FIELD"],
    ["SELECT Id FROM CurrencyType", "INVALID_TYPE"],
    ["SELECT Id FROM Lead WHERE Id = null AND Id = null OR Id = null", "MALFORMED_QUERY"],
  ])("refuses %s with %s", async (soql, errorCode) => {
    expect(await createOrg().query(soql)).toMatchObject([{ errorCode }]);
  });

  test("a result past the page size continues at nextRecordsUrl", async () => {
    const { query, send } = createOrg({ queryPageSize: 10 });
    const { nextRecordsUrl } = await query("SELECT Id FROM Account");

    const { body } = await send("GET", nextRecordsUrl.split("v66.0")[1]);

    expect(body).toMatchObject({ done: true, totalSize: 11, records: [{}] });
  });

  test("only queryAll returns a merged record", async () => {
    const { org, query, recordIds } = createOrg();
    org.mergeRecords(recordIds.priya, recordIds.owen);
    const soql = `SELECT MasterRecordId FROM Contact WHERE Id = '${recordIds.owen}'`;

    expect((await query(soql)).records).toEqual([]);
    expect((await query(soql, "queryAll")).records[0].MasterRecordId).toBe(recordIds.priya);
  });
});

describe("writes", () => {
  const task = { attributes: { type: "Task" }, Interaction_Id__c: "key", Status: "Completed" };

  test("a collection reports a repeated external id as one record's failure", async () => {
    const { body } = await createOrg().send("POST", "/composite/sobjects", {
      records: [task, task],
    });

    expect(body).toMatchObject([
      { success: true },
      { errors: [{ statusCode: "DUPLICATE_VALUE" }] },
    ]);
  });

  test("allOrNone rolls back the valid records", async () => {
    const { org, send } = createOrg();

    await send("POST", "/composite/sobjects", { allOrNone: true, records: [task, task] });

    expect(org.listRecords("Task")).toEqual([]);
  });

  test("an updating upsert refuses the create-only subtype", async () => {
    const { send } = createOrg();
    await send("PATCH", "/sobjects/Task/Interaction_Id__c/key", { TaskSubtype: "Call" });

    const { body } = await send("PATCH", "/sobjects/Task/Interaction_Id__c/key", {
      TaskSubtype: "Call",
    });

    expect(body[0].errorCode).toBe("INVALID_FIELD_FOR_INSERT_UPDATE");
  });

  test("a lead forbids WhatId", async () => {
    const { send, recordIds, accountIds } = createOrg();

    const { body } = await send("POST", "/sobjects/Task", {
      WhoId: recordIds.jonas,
      WhatId: accountIds.tessel,
    });

    expect(body[0].errorCode).toBe("FIELD_INTEGRITY_EXCEPTION");
  });

  test("an Event longer than 14 days is refused", async () => {
    const { body } = await createOrg().send("POST", "/sobjects/Event", {
      StartDateTime: "2027-01-01T00:00:00Z",
      EndDateTime: "2027-01-16T00:00:00Z",
    });

    expect(body[0].errorCode).toBe("FIELD_INTEGRITY_EXCEPTION");
  });

  test("a completed Task sets LastActivityDate", async () => {
    const { org, send, recordIds } = createOrg();

    await send("POST", "/sobjects/Task", {
      ...task,
      WhoId: recordIds.mei,
      ActivityDate: "2027-01-05",
    });

    expect(org.getRecord(recordIds.mei).LastActivityDate).toBe("2027-01-05");
  });

  test("a fault after the commit keeps the write", async () => {
    const { org, send } = createOrg();
    org.injectFault({ type: "dropConnection", afterCommit: true });

    await expect(send("POST", "/sobjects/Task", task)).rejects.toThrow();

    expect(org.listRecords("Task")).toHaveLength(1);
  });
});
