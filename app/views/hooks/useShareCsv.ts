import { toCsv, type CsvRow } from "@ringnote/domains/shared/csv";
import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { t } from "../../i18n";
import { showErrorSnackbar } from "../components/Snackbar";
import { presentSystemSheet } from "../components/useModalQueue";
import { useRuntime } from "./useRuntime";

const toFileNamePart = (title: string): string =>
  title
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .join("-");

/** Returns a function that opens the share sheet with `rows` as a CSV file named after `title`. */
export const useShareCsv = (): ((title: string, rows: CsvRow[]) => void) => {
  const { shareFile, getTime } = useRuntime().adapters;
  return (title, rows) => {
    const name = t("reports.csv.fileName", {
      name: toFileNamePart(title),
      date: getDeviceDate(getTime()),
    });
    const file = { name, mimeType: "text/csv", content: toCsv(rows) };
    presentSystemSheet(() => shareFile(file)).catch(showErrorSnackbar);
  };
};
