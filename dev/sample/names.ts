// All made up.

export const COMPANY = {
  name: 'Zuiderzee Snijploeg',
  address: 'Havenstraat 41',
  postcode: '8321 DK',
  city: 'Urk',
  vatNumber: 'NL000099998B57',
  cocNumber: '12345678',
  iban: 'NL91ABNA0417164300',
  invoicePrefix: 'ZS',
  defaultVatPct: 21,
  accountingEmail: 'boekhouding@example.com',
};

const CLIENTS = [
  {
    name: 'Noorderkade Vis',
    address: 'Noorderkade 12',
    postcode: '8321 MA',
    city: 'Urk',
    cocNumber: '87654321',
  },
  {
    name: 'De Zilvermeeuw Seafood',
    address: 'Trawlerkade 88',
    postcode: '1976 CB',
    city: 'IJmuiden',
    paymentDays: 14,
  },
  {
    name: 'Vishandel Oosteroever',
    address: 'Vismijnlaan 5',
    postcode: '8400',
    city: 'Oostende',
    country: 'BE',
    vatNumber: 'BE0000000196',
    reverseCharge: true,
  },
];

const FIRST = [
  'Marek',
  'Sanne',
  'Radu',
  'Hendrik',
  'Anna',
  'Joris',
  'Ilona',
  'Fatima',
  'Piotr',
  'Lubbert',
  'Agnieszka',
  'Daan',
];
const LAST = [
  'Bosman',
  'de Vries',
  'Popescu',
  'Romkes',
  'Kowalska',
  'Visser',
  'Woźniak',
  'El Idrissi',
  'Nowak',
  'Hakvoort',
  'van den Berg-Wiśniewska',
  'Post',
  'Ionescu',
  'Bakker',
  'Kramer',
  'Kazlauskas',
  'Brouwer',
];

export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function workerName(index: number): string {
  return `${cycle(FIRST, index)} ${cycle(LAST, index)}`;
}

export function clientDetails(index: number): (typeof CLIENTS)[number] {
  const client = cycle(CLIENTS, index);
  return index < CLIENTS.length ? client : { ...client, name: `${client.name} ${index}` };
}
