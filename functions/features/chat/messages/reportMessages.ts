import type { ReportCommand } from "@ringnote/domains/chat/command";
import type {
  CompetitorReport,
  CompetitorSummary,
} from "@ringnote/domains/competitors/competitorReport";
import { PERIOD_LENGTHS } from "@ringnote/domains/reports/period";
import type { Report } from "@ringnote/domains/reports/report";
import type { DateRange } from "@ringnote/domains/shared/dateRange";
import { getPercentChange } from "@ringnote/domains/shared/getPercentChange";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { KnownBlock } from "@slack/types";
import { formatCount, formatNumber } from "../../../core/formatCount";
import {
  buildActions,
  buildCommandButton,
  buildContext,
  buildFields,
  buildHeader,
  buildSection,
  type SlackMessage,
} from "../../../providers/slack/blocks";
import { buildBold, buildLines, type Line } from "../../../providers/slack/richText";
import { describeAttention } from "../../reports/describeAttention";
import { buildList, formatDate, formatResponseTime, formatMoney, shortenText } from "./format";

const MAX_ROW_COUNT = 10;
const FULL_BAR_LENGTH = 10;

type ReportOptions = { command: ReportCommand; isTeamReport: boolean; recipientId: string };

/** "▲ 12%", or "" without a previous value to compare with. */
const formatChange = (value: number, previousValue: number): string => {
  const percent = getPercentChange(value, previousValue);
  if (percent === null) return "";
  return percent === 0
    ? "no change"
    : `${percent > 0 ? "▲" : "▼"} ${formatNumber(Math.abs(percent))}%`;
};

const formatBar = (value: number, maxValue: number): string => {
  const length = value > 0 ? Math.ceil((value / maxValue) * FULL_BAR_LENGTH) : 0;
  return "■".repeat(length).padEnd(FULL_BAR_LENGTH, "□");
};

const buildFrame = (
  title: string,
  { firstDate, lastDate }: DateRange,
  { command, isTeamReport }: ReportOptions,
  body: KnownBlock[],
): SlackMessage => {
  const { name, periodDays, audience } = command;
  const text = `${title}, last ${periodDays} days`;
  const isTeamDenied = audience === "team" && !isTeamReport;
  const buttons = PERIOD_LENGTHS.filter((length) => length !== periodDays).map((length) =>
    buildCommandButton(`${length} days`, `${name} ${length} ${isTeamReport ? "team" : "me"}`),
  );
  return {
    text,
    blocks: [
      buildHeader(text),
      buildContext(
        `${formatDate(firstDate)} – ${formatDate(lastDate)}, compared with the ${periodDays} days before`,
      ),
      ...(isTeamDenied
        ? [buildSection("The team’s figures are for managers and admins. These are your own.")]
        : []),
      ...body,
      buildActions(buttons),
    ],
  };
};

const formatKeyFigures = ({
  activity,
  responses,
  pipeline,
  leads,
}: Report): Record<string, string> => {
  const { medianMs, previousMedianMs } = responses;
  const responseTime =
    medianMs === null
      ? "No replies to measure"
      : joinDetails(
          formatResponseTime(medianMs),
          previousMedianMs !== null && `was ${formatResponseTime(previousMedianMs)}`,
        );
  const pipelineTotal = pipeline
    ? joinDetails(
        formatMoney(pipeline.amount, pipeline.currencyCode),
        formatChange(Number(pipeline.amount), Number(pipeline.previousAmount)),
      )
    : "No open opportunities";
  return {
    Activities: joinDetails(
      formatNumber(activity.count),
      formatChange(activity.count, activity.previousCount),
    ),
    "Median response time": responseTime,
    "Open pipeline": pipelineTotal,
    "Untouched leads": `${formatNumber(leads.untouchedCount)} of ${formatNumber(leads.openCount)} open`,
  };
};

const formatMemberRows = ({ activity: { members } }: Report): string[] =>
  members
    .filter(({ count }) => count > 0)
    .slice(0, MAX_ROW_COUNT)
    .map(({ displayName, count, previousCount }) =>
      joinDetails(
        `${formatBar(count, members[0]?.count ?? count)}  ${shortenText(displayName)}`,
        formatNumber(count),
        formatChange(count, previousCount),
      ),
    );

const formatStageRows = ({ pipeline }: Report): string[] => {
  if (!pipeline) return [];
  const maxAmount = Math.max(...pipeline.stages.map(({ amount }) => Number(amount)));
  return pipeline.stages.map(({ stage, amount, count }) =>
    joinDetails(
      `${formatBar(Number(amount), maxAmount)}  ${shortenText(stage)}`,
      formatMoney(amount, pipeline.currencyCode),
      formatCount(count, "opportunity", "opportunities"),
    ),
  );
};

export const buildReportMessage = (report: Report, options: ReportOptions): SlackMessage => {
  const { isTeamReport, recipientId } = options;
  const attentionRows = describeAttention(report.attention, recipientId).map(
    (phrase) => `•  ${phrase}`,
  );
  const accountRows = report.topAccounts.map(({ name, score, previousScore }, index) =>
    joinDetails(
      `${index + 1}.  ${shortenText(name)}`,
      formatCount(score, "point"),
      formatChange(score, previousScore),
    ),
  );
  return buildFrame(isTeamReport ? "Team report" : "Your report", report.period.current, options, [
    ...buildList("Needs attention", attentionRows),
    buildFields(formatKeyFigures(report)),
    ...buildList("Most active", isTeamReport ? formatMemberRows(report) : []),
    ...buildList("Pipeline by stage", formatStageRows(report)),
    ...buildList("Most engaged accounts", accountRows),
  ]);
};

const buildCompetitorLine = (competitor: CompetitorSummary, maxCount: number): Line => {
  const { name, customerCount, previousCustomerCount, teamCount } = competitor;
  const details = joinDetails(
    `${formatNumber(customerCount)} from customers`,
    formatChange(customerCount, previousCustomerCount),
    teamCount > 0 && `${formatNumber(teamCount)} from us`,
  );
  return [`${formatBar(customerCount, maxCount)}  `, buildBold(shortenText(name)), ` · ${details}`];
};

export const buildCompetitorMessage = (
  { range, competitors }: CompetitorReport,
  options: ReportOptions,
): SlackMessage => {
  const maxCount = competitors[0]?.customerCount ?? 0;
  const rows = competitors
    .filter(({ customerCount, teamCount }) => customerCount + teamCount > 0)
    .slice(0, MAX_ROW_COUNT)
    .map((competitor) => buildCompetitorLine(competitor, maxCount));
  const emptyText =
    competitors.length === 0
      ? "No competitors are tracked yet. An admin can add them in the Ringnote app, under More › Team."
      : "No competitor came up in this period.";
  const title = options.isTeamReport ? "Competitor mentions" : "Your competitor mentions";
  return buildFrame(title, range, options, [buildLines(...(rows.length > 0 ? rows : [emptyText]))]);
};
