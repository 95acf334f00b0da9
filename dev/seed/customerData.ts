/** The team member who owns a record. */
export type OwnerKey = "rep" | "secondRep" | "thirdRep";

type Account = { name: string; domain: string; owner: OwnerKey };

export const ACCOUNTS = {
  larkfield: { name: "Larkfield Logistics", domain: "larkfield.example", owner: "rep" },
  norvale: { name: "Norvale Health", domain: "norvale.example", owner: "rep" },
  halden: { name: "Halden Foods", domain: "haldenfoods.example", owner: "rep" },
  ostrava: { name: "Ostrava Labs", domain: "ostravalabs.example", owner: "rep" },
  tessel: { name: "Tessel", domain: "tessel.example", owner: "rep" },
  quillon: { name: "Quillon Insurance", domain: "quillon.example", owner: "secondRep" },
  marlowe: { name: "Marlowe & Finch", domain: "marlowefinch.example", owner: "secondRep" },
  velden: { name: "Velden Energy", domain: "velden.example", owner: "secondRep" },
  ardent: { name: "Ardent Robotics", domain: "ardentrobotics.example", owner: "thirdRep" },
  pinecrest: { name: "Pinecrest Schools", domain: "pinecrest.example", owner: "thirdRep" },
  solano: { name: "Solano Freight", domain: "solanofreight.example", owner: "thirdRep" },
} satisfies Record<string, Account>;
export type AccountKey = keyof typeof ACCOUNTS;

export type Customer = {
  firstName: string;
  lastName: string;
  name: string;
  title: string;
  company: string;
  email: string;
  /** As a person typed it into Salesforce. */
  phone: string;
  phoneE164: string;
  owner: OwnerKey;
  /** Null for a lead. */
  account: AccountKey | null;
};

/** `line` is the last two digits of a number in the fictional range (415) 555-01xx. */
const definePerson = (name: string, title: string, line: string, employer: Account): Customer => {
  const [firstName = "", lastName = ""] = name.split(" ");
  const localPart = `${firstName}.${lastName}`.normalize("NFD").replace(/[^a-z.]/gi, "");
  return {
    firstName,
    lastName,
    name,
    title,
    company: employer.name,
    email: `${localPart.toLowerCase()}@${employer.domain}`,
    phone: `(415) 555-01${line}`,
    phoneE164: `+141555501${line}`,
    owner: employer.owner,
    account: null,
  };
};

const defineContact = (name: string, title: string, line: string, key: AccountKey): Customer => ({
  ...definePerson(name, title, line, ACCOUNTS[key]),
  account: key,
});

const defineLead = (
  name: string,
  title: string,
  line: string,
  company: string,
  owner: OwnerKey,
): Customer => {
  const domain = `${company.toLowerCase().replaceAll(" ", "")}.example`;
  return definePerson(name, title, line, { name: company, domain, owner });
};

/** No customer has a number from 555-0140 upwards, so those numbers are unmatched. */
export const CUSTOMERS = {
  priya: defineContact("Priya Raman", "Director of Operations", "01", "larkfield"),
  tomas: defineContact("Tomas Berg", "VP Operations", "02", "norvale"),
  amara: defineContact("Amara Okafor", "Head of Security", "03", "ostrava"),
  jonas: defineLead("Jonas Lindqvist", "Founder", "04", "Tessel", "rep"),
  mei: defineContact("Mei Chen", "Head of Procurement", "05", "halden"),
  owen: defineContact("Owen Pritchard", "General Counsel", "06", "larkfield"),
  leila: defineContact("Leila Haddad", "IT Manager", "07", "norvale"),
  viktor: defineContact("Viktor Novak", "CTO", "08", "ostrava"),
  hana: defineContact("Hana Sato", "Security Engineer", "09", "ostrava"),
  jose: defineContact("José Álvarez", "Finance Director", "10", "halden"),
  freya: defineContact("Freya Dahl", "Operations Lead", "11", "tessel"),
  siobhan: defineContact("Siobhán O'Brien", "Claims Director", "12", "quillon"),
  arjun: defineContact("Arjun Mehta", "Head of Sales", "13", "quillon"),
  claire: defineContact("Claire Dubois", "Managing Partner", "14", "marlowe"),
  henrik: defineContact("Henrik Aalto", "COO", "15", "velden"),
  nadia: defineContact("Nadia Petrova", "Procurement Manager", "16", "velden"),
  elias: defineContact("Elias Thorne", "VP Engineering", "17", "ardent"),
  grace: defineContact("Grace Adeyemi", "Superintendent", "18", "pinecrest"),
  rafael: defineContact("Rafael Costa", "Fleet Director", "19", "solano"),
  yuna: defineContact("Yuna Park", "Dispatch Manager", "20", "solano"),
  beatrice: defineLead("Beatrice Lund", "Head of Growth", "21", "Kestrel Outdoor", "rep"),
  omar: defineLead("Omar Farouk", "Sales Director", "22", "Brindle Bank", "rep"),
  lucia: defineLead("Lucía Ferrer", "CEO", "23", "Alcove Hotels", "secondRep"),
  theo: defineLead("Theo Marsh", "Revenue Operations", "24", "Wexford Print", "secondRep"),
  anika: defineLead("Anika Rao", "VP Sales", "25", "Lumen Dental", "thirdRep"),
  callum: defineLead("Callum Reid", "Owner", "26", "Redgate Timber", "thirdRep"),
};
export type CustomerKey = keyof typeof CUSTOMERS;

type Opportunity = {
  name: string;
  /** Has the primary contact role. The opportunity has this contact's account and owner. */
  contact: CustomerKey;
  stage: string;
  amount: number;
  closesInDays: number;
  idleDays: number;
};

const defineOpportunity = (
  name: string,
  contact: CustomerKey,
  stage: string,
  amount: number,
  { closesInDays, idleDays = 2 }: { closesInDays: number; idleDays?: number },
): Opportunity => ({ name, contact, stage, amount, closesInDays, idleDays });

export const OPPORTUNITIES = {
  larkfield: defineOpportunity("Larkfield expansion", "priya", "Proposal", 48_000, {
    closesInDays: 45,
  }),
  norvale: defineOpportunity("Norvale platform", "tomas", "Negotiation", 72_000, {
    closesInDays: 11,
  }),
  halden: defineOpportunity("Halden renewal", "mei", "Negotiation", 36_000, { closesInDays: 55 }),
  ostrava: defineOpportunity("Ostrava rollout", "amara", "Needs Analysis", 29_000, {
    closesInDays: 38,
  }),
  tessel: defineOpportunity("Tessel pilot", "freya", "Qualification", 18_500, {
    closesInDays: 5,
    idleDays: 15,
  }),
  quillon: defineOpportunity("Quillon claims desk", "siobhan", "Proposal", 64_000, {
    closesInDays: 24,
  }),
  marlowe: defineOpportunity("Marlowe & Finch seats", "claire", "Prospecting", 12_000, {
    closesInDays: 70,
  }),
  velden: defineOpportunity("Velden field teams", "henrik", "Needs Analysis", 95_000, {
    closesInDays: 60,
  }),
  ardent: defineOpportunity("Ardent upgrade", "elias", "Negotiation", 41_000, { closesInDays: 16 }),
  pinecrest: defineOpportunity("Pinecrest district", "grace", "Qualification", 22_500, {
    closesInDays: 50,
    idleDays: 18,
  }),
  solano: defineOpportunity("Solano dispatch", "rafael", "Proposal", 33_000, { closesInDays: 30 }),
};
export type OpportunityKey = keyof typeof OPPORTUNITIES;
