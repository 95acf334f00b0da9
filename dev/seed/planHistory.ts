import { Faker, en } from "@faker-js/faker";
import type { Member } from "@ringnote/domains/accounts/member";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import { isBusinessDay } from "@ringnote/domains/reports/businessDays";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate, getStartOfDate } from "@ringnote/domains/shared/localTime";
import { CUSTOMERS, OPPORTUNITIES, type CustomerKey, type OwnerKey } from "./customerData";
import type { Team } from "./createTeam";
import * as TEXT from "./historyText";

export type PlannedInteraction = { customerKey: CustomerKey; interaction: Interaction };

type Exchange = Pick<Interaction, "kind" | "direction" | "startedAt"> & Partial<Interaction>;

const HISTORY_DAY_COUNT = 90;
const RANDOM_SEED = 7;
const REPS: OwnerKey[] = ["rep", "secondRep", "thirdRep"];

/** Leads that the reports list as untouched, and the days since anyone contacted them. */
const IDLE_LEAD_DAYS: Partial<Record<CustomerKey, number>> = {
  omar: 12,
  theo: 35,
  callum: Infinity,
};

/** The customers whose last email has no reply, and its age in days. */
const UNANSWERED_EMAIL_DAYS: Partial<Record<CustomerKey, number>> = { jose: 4, nadia: 5, yuna: 6 };

const getIdleDays = (key: CustomerKey): number =>
  IDLE_LEAD_DAYS[key] ??
  UNANSWERED_EMAIL_DAYS[key] ??
  Object.values(OPPORTUNITIES).find(({ contact, idleDays }) => contact === key && idleDays > 7)
    ?.idleDays ??
  0;

const createEmail = (subject: string, text: string | null): Partial<Interaction> => ({
  source: "mailbox",
  subject,
  email: { threadId: subject, providerMessageId: "seeded", text: text ?? "Thanks, that helps." },
});

/** Returns a call, a meeting, or a message with its reply. */
const planExchange = ({ number, helpers }: Faker, startedAt: number): Exchange[] => {
  const repliedAt = startedAt + number.int({ min: 8, max: 200 }) * MINUTE_MS;
  const pickSometimes = (texts: string[], probability: number): string | null =>
    helpers.maybe(() => helpers.arrayElement(texts), { probability }) ?? null;
  const roll = number.float();

  if (roll < 0.45) {
    const durationSec = number.int({ min: 90, max: 1500 });
    const summary = pickSometimes(TEXT.CALL_SUMMARIES, 0.6);
    return [
      {
        kind: "call",
        direction: roll < 0.33 ? "outbound" : "inbound",
        startedAt,
        durationSec,
        summary,
        outcome: "connected",
      },
    ];
  }
  if (roll < 0.6) {
    const subject = helpers.arrayElement(TEXT.MEETING_SUBJECTS);
    const durationSec = helpers.arrayElement([1800, 2700]);
    return [
      {
        kind: "meeting",
        direction: "outbound",
        source: "calendar",
        startedAt,
        durationSec,
        subject,
      },
    ];
  }
  if (roll < 0.67) {
    return [
      {
        kind: "text",
        direction: "inbound",
        startedAt,
        summary: helpers.arrayElement(TEXT.TEXT_MESSAGES),
      },
      { kind: "text", direction: "outbound", startedAt: repliedAt, summary: "Great, talk then." },
    ];
  }
  const subject = helpers.arrayElement(TEXT.EMAIL_SUBJECTS);
  return [
    {
      kind: "email",
      direction: "inbound",
      startedAt,
      ...createEmail(subject, pickSometimes(TEXT.COMPETITOR_QUOTES, 0.45)),
    },
    {
      kind: "email",
      direction: "outbound",
      startedAt: repliedAt,
      ...createEmail(`Re: ${subject}`, pickSometimes(TEXT.COMPETITOR_REPLIES, 0.1)),
    },
  ];
};

/** The third rep's last week is slow, so that Needs attention names them. */
const getExchangeCount = (
  { number }: Faker,
  rep: OwnerKey,
  daysAgo: number,
  isWorkday: boolean,
): number => {
  if (!isWorkday) return number.float() < 0.2 ? 1 : 0;
  return rep === "thirdRep" && daysAgo <= 7 ? 1 : number.int({ min: 2, max: daysAgo < 30 ? 6 : 4 });
};

/** What the first rep did on the phone just now, so that Activity opens with calls at any hour. */
const planLatestExchanges = (now: number): [CustomerKey, Exchange][] => [
  [
    "owen",
    {
      kind: "call",
      direction: "outbound",
      startedAt: now - 18 * MINUTE_MS,
      durationSec: 540,
      outcome: "connected",
      summary: "Legal is reviewing the data agreement. Send the revised quote by Friday.",
    },
  ],
  ["jonas", { kind: "call", direction: "missed", startedAt: now - 50 * MINUTE_MS }],
  [
    "amara",
    {
      kind: "text",
      direction: "inbound",
      startedAt: now - 95 * MINUTE_MS,
      summary: "Thursday at 3 works for me.",
    },
  ],
];

/** Returns the reps' interactions of the last 90 days. The same `now` gives the same plan. */
export const planHistory = (team: Team, now: number): PlannedInteraction[] => {
  const faker = new Faker({ locale: en });
  faker.seed(RANDOM_SEED);
  const planned: PlannedInteraction[] = [];

  const addExchange = (member: Member, customerKey: CustomerKey, exchange: Exchange[]): void => {
    if (
      exchange.some(({ startedAt, durationSec = 0 }) => startedAt + durationSec * SECOND_MS > now)
    )
      return;
    for (const fields of exchange) {
      const identity = { id: faker.string.uuid(), memberId: member.id, source: "device" } as const;
      planned.push({
        customerKey,
        interaction: createInteraction({ ...identity, ...fields }, fields.startedAt),
      });
    }
  };

  for (const rep of REPS) {
    const member = team[rep];
    const customerKeys = (Object.keys(CUSTOMERS) as CustomerKey[]).filter(
      (key) => CUSTOMERS[key].owner === rep,
    );

    for (let daysAgo = 0; daysAgo < HISTORY_DAY_COUNT; daysAgo += 1) {
      const dayStart = getStartOfDate(
        getLocalDate(now - daysAgo * DAY_MS, member.timezone),
        member.timezone,
      );
      const activeKeys = customerKeys.filter(
        (key) => getIdleDays(key) === 0 || daysAgo > getIdleDays(key),
      );
      const exchangeCount = getExchangeCount(
        faker,
        rep,
        daysAgo,
        isBusinessDay(dayStart, member.timezone),
      );
      for (const customerKey of faker.helpers.arrayElements(activeKeys, exchangeCount)) {
        const startedAt = dayStart + 9 * HOUR_MS + faker.number.int({ max: 28 }) * 15 * MINUTE_MS;
        addExchange(member, customerKey, planExchange(faker, startedAt));
      }
    }

    for (const key of customerKeys) {
      const ageDays = UNANSWERED_EMAIL_DAYS[key];
      if (ageDays === undefined) continue;
      const email = createEmail(
        "Question about the invoice",
        "Could you confirm the billing dates?",
      );
      addExchange(member, key, [
        { kind: "email", direction: "inbound", startedAt: now - ageDays * DAY_MS, ...email },
      ]);
    }
  }
  for (const [key, exchange] of planLatestExchanges(now)) addExchange(team.rep, key, [exchange]);
  return planned;
};
