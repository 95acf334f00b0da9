import type { FakeAddress } from "../fakes/mail/fakeEmail";
import { CUSTOMERS, type CustomerKey, type OwnerKey } from "./customerData";

export type MailThread = {
  owner: OwnerKey;
  correspondent: FakeAddress;
  subject: string;
  /** The age of the last message. */
  ageHours: number;
  /** Alternately the correspondent's and the rep's, starting with the correspondent's. */
  texts: string[];
};

const defineThread = (
  customerKey: CustomerKey,
  subject: string,
  ageHours: number,
  ...texts: string[]
): MailThread => {
  const { owner, name, email } = CUSTOMERS[customerKey];
  return { owner, correspondent: { name, address: email }, subject, ageHours, texts };
};

/** Not in Salesforce. Two threads make her a suggestion. */
const NEW_PROSPECT = { name: "Walsh, Erin", address: "erin.walsh@cobaltmarine.example" };

/** Not in Salesforce either, but the domain is a known account's: suggested as a contact. */
const NEW_COLLEAGUE = { name: "Daniel Osei", address: "daniel.osei@larkfield.example" };

/** Tessel and Pinecrest have no recent mail, which keeps their opportunities at risk. */
export const MAIL_THREADS: MailThread[] = [
  defineThread(
    "mei",
    "Renewal terms",
    0.4,
    "Could you send the renewal terms for next year?",
    "Attached. The price per seat is unchanged.",
    "Unless the export issue is fixed, we won’t renew in March.",
  ),
  defineThread(
    "tomas",
    "Final contract",
    1,
    "Please send the contract with the revised data clause.",
    "Here it is. Only section 7 changed.",
    "Legal has approved it, and we’re ready to move forward and sign.",
  ),
  defineThread(
    "priya",
    "Routing for the new depots",
    3,
    "How does your routing compare with Brightpath? They quoted 15% less.",
    "I will bring a side-by-side comparison to our call.",
  ),
  defineThread(
    "jose",
    "Budget review",
    76,
    "Finance asked us to trial Brightpath before we renew.",
    "Understood. Can I walk them through last year’s usage first?",
  ),
  defineThread(
    "amara",
    "Security questionnaire",
    122,
    "We left Brightpath over support. What are your response times?",
    "Two hours on business days. The completed questionnaire is attached.",
  ),
  defineThread(
    "owen",
    "Liability cap",
    200,
    "Our last contract with Corvane capped liability at two years of fees. Can you match that?",
    "Yes, our counsel agrees to two years.",
  ),
  defineThread(
    "leila",
    "Single sign-on setup",
    290,
    "Does the platform work with our directory? Brightpath needed a separate connector.",
    "It works without one. I have attached the setup guide.",
  ),
  defineThread(
    "viktor",
    "API limits",
    530,
    "We are also evaluating Corvane. What are your API limits?",
    "Ten thousand requests a minute on your plan.",
  ),
  defineThread(
    "siobhan",
    "Claims desk proposal",
    20,
    "Thanks for the demo. The team liked the queue view.",
    "Glad to hear it. The proposal is attached.",
    "We have budget approved and would like to buy 40 seats this quarter.",
  ),
  defineThread(
    "henrik",
    "Offline use in the field",
    52,
    "Dealwright showed us an offline mode yesterday. Do you have one?",
    "We do. Crews can work a full shift without signal.",
  ),
  defineThread(
    "nadia",
    "Vendor shortlist",
    140,
    "The shortlist is you, Brightpath and Corvane. Bids are due on the 28th.",
    "Thank you. You will have ours a week early.",
  ),
  defineThread(
    "claire",
    "Intro call",
    400,
    "We use Corvane today, but our partners find it slow.",
    "Would Tuesday suit you for a short demo?",
  ),
  defineThread(
    "elias",
    "Upgrade timeline",
    28,
    "Can the upgrade finish before our April launch?",
    "Yes. It takes three weeks from signature.",
  ),
  defineThread(
    "rafael",
    "Dispatch pricing",
    100,
    "Brightpath offered us the first three months free. Can you do something similar?",
    "Let me talk to my manager and come back tomorrow.",
  ),
  defineThread(
    "yuna",
    "Driver app feedback",
    330,
    "The drivers preferred your app to Dealwright in the trial.",
    "Great news. I will send the rollout plan.",
  ),
  {
    owner: "rep",
    correspondent: NEW_COLLEAGUE,
    subject: "Depot list",
    ageHours: 70,
    texts: ["Priya asked me to send you the addresses of the three new depots."],
  },
  {
    owner: "rep",
    correspondent: NEW_COLLEAGUE,
    subject: "Training dates",
    ageHours: 26,
    texts: ["Which weeks in March are open for dispatcher training?"],
  },
  {
    owner: "rep",
    correspondent: NEW_PROSPECT,
    subject: "Introduction from Priya",
    ageHours: 96,
    texts: ["Priya Raman suggested that I get in touch about our port operations."],
  },
  {
    owner: "rep",
    correspondent: NEW_PROSPECT,
    subject: "Demo next week",
    ageHours: 6,
    texts: ["Could you show our two dispatchers the product next week?"],
  },
];
