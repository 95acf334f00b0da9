import { INTERACTION_KINDS } from "@ringnote/domains/interactions/interaction";
import type { Report, ReportRow } from "@ringnote/domains/reports/report";
import type { CsvRow } from "@ringnote/domains/shared/csv";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { lightFormat } from "date-fns/lightFormat";
import { t } from "../../../i18n";
import { getDirectionLabel } from "../../helpers/describeRow";

const COLUMNS = t("reports.csv", { returnObjects: true });

const toMinutes = (durationMs: number | null): number | null =>
  durationMs === null ? null : Math.round(durationMs / MINUTE_MS);

/** Returns every figure of `report` as one table, which a spreadsheet can filter by its first column. */
export const toReportTable = ({
  activity,
  responses,
  pipeline,
  leads,
  topAccounts,
}: Report): CsvRow[] => {
  const createSection = (title: string, rows: CsvRow[]): CsvRow[] =>
    rows.map(([item = null, date = null, value = null, previous = null, unit = null]) => [
      title,
      item,
      date,
      value,
      previous,
      unit,
    ]);
  return [
    [COLUMNS.report, COLUMNS.item, COLUMNS.date, COLUMNS.value, COLUMNS.previous, COLUMNS.unit],
    ...createSection(t("reports.activity.perDay"), [
      [COLUMNS.total, null, activity.count, activity.previousCount],
      ...activity.days.flatMap(({ date, counts }) =>
        INTERACTION_KINDS.map((kind) => [t(`reports.kinds.${kind}`), date, counts[kind]]),
      ),
    ]),
    ...createSection(
      t("reports.members.title"),
      activity.members.flatMap(({ displayName, dailyCounts }) =>
        activity.days.map(({ date }, index) => [displayName, date, dailyCounts[index] ?? 0]),
      ),
    ),
    ...createSection(t("reports.responses.title"), [
      [
        COLUMNS.total,
        null,
        toMinutes(responses.medianMs),
        toMinutes(responses.previousMedianMs),
        COLUMNS.minutes,
      ],
      ...responses.members.map(({ displayName, medianMs }) => [
        displayName,
        null,
        toMinutes(medianMs),
        null,
        COLUMNS.minutes,
      ]),
    ]),
    ...createSection(
      t("reports.pipeline.title"),
      pipeline
        ? [
            [COLUMNS.total, null, pipeline.amount, pipeline.previousAmount, pipeline.currencyCode],
            ...pipeline.stages.map(({ stage, amount }) => [
              stage,
              null,
              amount,
              null,
              pipeline.currencyCode,
            ]),
          ]
        : [],
    ),
    ...createSection(t("reports.leads.title"), [
      [COLUMNS.total, null, leads.untouchedCount],
      ...leads.members.map(({ displayName, untouchedCount }) => [
        displayName,
        null,
        untouchedCount,
      ]),
    ]),
    ...createSection(
      t("reports.accounts.title"),
      topAccounts.map(({ name, score, previousScore }) => [name, null, score, previousScore]),
    ),
  ];
};

const getCells = (row: ReportRow): Record<string, CsvRow[number]> => {
  if (row.type === "account") {
    return {
      [COLUMNS.name]: row.name,
      [COLUMNS.score]: row.score,
      [COLUMNS.previous]: row.previousScore,
    };
  }
  const party = {
    [COLUMNS.name]: row.name,
    [COLUMNS.company]: row.company,
    [COLUMNS.rep]: row.memberName,
  };
  if (row.type === "lead") {
    return {
      ...party,
      [COLUMNS.created]: getDeviceDate(row.createdAt),
      [COLUMNS.lastActivity]: row.lastActivityDate,
    };
  }
  if (row.type === "opportunity") {
    return {
      ...party,
      [COLUMNS.amount]: row.amount,
      [COLUMNS.currency]: row.currencyCode,
      [COLUMNS.closeDate]: row.closeDate,
      [COLUMNS.stage]: row.stage,
    };
  }
  return {
    ...party,
    [COLUMNS.kind]: t(`reports.kinds.${row.kind}`),
    [COLUMNS.time]: lightFormat(row.startedAt, "yyyy-MM-dd HH:mm"),
    ...(row.type !== "activity" && { [COLUMNS.minutes]: toMinutes(row.durationMs) }),
    [COLUMNS.direction]: getDirectionLabel(row.kind, row.direction),
  };
};

/** `rows` are of one list, so they share their columns. */
export const toRowsTable = (rows: ReportRow[]): CsvRow[] => {
  const cells = rows.map(getCells);
  return [Object.keys(cells[0] ?? {}), ...cells.map((row) => Object.values(row))];
};
