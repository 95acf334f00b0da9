import type { Member } from "@ringnote/domains/accounts/member";
import { getConnectionId, type ConnectionService } from "@ringnote/domains/connections/connection";
import { getConnectionCollection, readDocument } from "@ringnote/functions/core/documents";
import type { TestServer } from "../../support/createTestServer";

export const readConnection = (server: TestServer, member: Member, service: ConnectionService) =>
  readDocument(
    getConnectionCollection(server.context, member.workspaceId).doc(
      getConnectionId(member.id, service),
    ),
  );
