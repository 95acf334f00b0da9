import { getReportOperation, listReportRowsOperation } from "@ringnote/domains/reports/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { markLedgerChange } from "./ledgerStore";
import { listReportRows } from "./listReportRows";
import { readReport } from "./readReport";
import { updateLedgers } from "./updateLedgers";

export const reportsFeature: Feature = {
  operations: [
    implementOperation(getReportOperation, readReport),
    implementOperation(listReportRowsOperation, listReportRows),
  ],
  triggers: [
    { functionName: "processInteraction", collection: "interactions", handle: markLedgerChange },
  ],
  jobs: [{ name: "updateLedgers", run: updateLedgers }],
};
