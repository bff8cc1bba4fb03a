import { formatHtmlTable } from './html-table';
import { createPdfAttachment, type TableRow } from './pdf';
import type { Random } from './random';
import type { Draft } from './sample-message';

interface Merchant {
  name: string;
  domain: string;
  /** "#" stands for the order number. */
  subjects: string[];
  introductions: string[];
  items: [description: string, dollars: number][];
}

// prettier-ignore
const SHOPS: Merchant[] = [
  { name: 'Birch Lane Cycles', domain: 'birchlane', subjects: ['Invoice # for your service', 'Your bike is ready', 'Workshop receipt #'], introductions: ['All done and test ridden. It shifts like new.', 'It’s in the rack by the door whenever you want it.', 'The rear wheel needed truing, so we did that for free.'], items: [['Chain', 32], ['Brake pads', 24], ['Rear tire', 48], ['Labor', 60], ['Bar tape', 21]] },
  { name: 'Pellam Books', domain: 'pellam', subjects: ['Order # has shipped', 'Your books are on their way', 'Your pre-order has arrived'], introductions: ['Wrapped this morning and handed to the carrier.', 'Good choices. We tucked a bookmark inside.', 'Thank you for buying from an independent shop.'], items: [['The Salt Orchard', 18], ['A Field Guide to Mosses', 27], ['Letters from the Ferry', 15], ['Grids and Margins', 42], ['Winter Bread', 29]] },
  { name: 'Northbank Energy', domain: 'northbank', subjects: ['Your statement is ready', 'Payment received, thank you', 'Your bill, reference #'], introductions: ['You used a little less than this time last year.', 'This one is based on your own meter reading.', 'There is nothing to do: we collect it automatically.'], items: [['Electricity', 64], ['Gas', 41], ['Standing charge', 14]] },
  { name: 'Kiln & Kettle', domain: 'kilnkettle', subjects: ['Fresh coffee, roasted today', 'Receipt for order #', 'Your subscription has renewed'], introductions: ['Give the beans four days to rest before you brew.', 'This month’s lot tastes of plum and cocoa.', 'Your box leaves the roastery tomorrow.'], items: [['Huila, whole bean', 19], ['House espresso', 16], ['Paper filters', 7], ['Stoneware mug', 26]] },
  { name: 'Harrow Art Supply', domain: 'harrow', subjects: ['Invoice #', 'Ready for pickup at the counter', 'The back-ordered paper is in'], introductions: ['Your trade discount is already applied.', 'We’ll hold everything for seven days.', 'The invoice is attached for your accounts.'], items: [['Cold-press paper, 20 sheets', 46], ['Gouache, indigo', 12], ['Sable brush no. 6', 23], ['Cutting mat', 31]] },
  { name: 'Fenwick Veterinary', domain: 'fenwickvet', subjects: ['Juniper’s visit today', 'Invoice # for Juniper', 'Itemized receipt for your insurer'], introductions: ['She was very brave, and is a healthy 9.4 pounds.', 'Everything looks normal. See you both next year.', 'Please give the tablets with food for five days.'], items: [['Consultation', 58], ['Booster vaccine', 36], ['Dental check', 25], ['Flea treatment', 19]] },
];

// prettier-ignore
const TRAVEL_COMPANIES: Merchant[] = [
  { name: 'Coastline Rail', domain: 'coastline', subjects: ['Your tickets to Port Ellery', 'Booking # confirmed', 'Seats reserved: coach C', 'Your trip to Aldermouth'], introductions: ['Show the attached ticket on your phone or on paper.', 'You have a window seat, facing forward.', 'Platforms are announced 15 minutes before departure.'], items: [['Outbound fare', 44], ['Return fare', 39], ['Bicycle space', 6]] },
  { name: 'Tern Air', domain: 'ternair', subjects: ['You’re going to Lisbon', 'Itinerary #: Stockholm', 'Your flight to Osaka is booked', 'Receipt for your Montréal trip'], introductions: ['Check-in opens 24 hours before you fly.', 'Please check that your name matches your passport.', 'Your itinerary and receipt are attached.'], items: [['Fare', 386], ['Taxes and fees', 74], ['Checked bag', 35], ['Seat selection', 18]] },
  { name: 'Casa do Farol', domain: 'casadofarol', subjects: ['Thank you for staying with us', 'Your room is confirmed'], introductions: ['Your invoice is enclosed, with our best wishes.', 'We gave you the corner room that faces the sea.'], items: [['Sea-view room', 412], ['Breakfast', 56], ['City tax', 8]] },
  { name: 'Skerry Ferries', domain: 'skerry', subjects: ['Sailing confirmed, reference #', 'Your crossing to Little Holm'], introductions: ['Vehicles board 40 minutes before sailing.', 'The café on the upper deck opens at seven.'], items: [['Two adults', 52], ['Car', 68], ['Harbor fee', 5]] },
];

const formatDollars = (amount: number) => `$${amount.toFixed(2)}`;

function createRows(random: Random, merchant: Merchant): TableRow[] {
  const items = merchant.items
    .filter((_, index) => index === 0 || random.nextBoolean(0.6))
    .map(([label, dollars]) => ({ label, amount: dollars + random.nextInteger(0, 24) / 4 }));
  const total = items.reduce((sum, item) => sum + item.amount, 0);
  return [...items, { label: 'Total', amount: total }].map(({ label, amount }) => [
    label,
    formatDollars(amount),
  ]);
}

function createReceipt(random: Random, date: Date, mailboxName: string, merchant: Merchant): Draft {
  const orderNumber = String(random.nextInteger(1000, 99_999));
  const introduction = random.pickItem(merchant.introductions);
  const rows = createRows(random, merchant);
  const title = `Invoice ${orderNumber}`;
  return {
    mailboxName,
    date,
    from: `${merchant.name} <hello@${merchant.domain}.example.com>`,
    subject: random.pickItem(merchant.subjects).replace('#', orderNumber),
    text: [introduction, '', ...rows.map((row) => row.join(': '))].join('\n'),
    html: `<p>${introduction}</p>\n${formatHtmlTable(rows)}\n<p style="color:#666">Reference ${orderNumber}</p>`,
    attachments: [createPdfAttachment(`Invoice-${orderNumber}.pdf`, merchant.name, title, rows)],
  };
}

export function createShopReceipt(random: Random, date: Date): Draft[] {
  return [createReceipt(random, date, 'Receipts', random.pickItem(SHOPS))];
}

export function createTravelReceipt(random: Random, date: Date): Draft[] {
  return [createReceipt(random, date, 'Receipts/Travel', random.pickItem(TRAVEL_COMPANIES))];
}
