import { CLIENT_TOPICS, PERSONAL_TOPICS, type Topic } from './conversation-topics';
import type { Random } from './random';
import { ANSWERED, FLAGGED, OWNER_ADDRESS, SAMPLE_OWNER, SEEN, type Draft } from './sample-message';

interface Person {
  name: string;
  address: string;
}

const FRIENDS: Person[] = [
  { name: 'Priya Raman', address: 'priya@example.net' },
  { name: 'Daniel Okafor', address: 'dan.okafor@example.org' },
  { name: 'Hana Sato', address: 'hana@example.net' },
  { name: 'Mateo Álvarez', address: 'mateo.a@example.com' },
  { name: 'Siobhán Keane', address: 'siobhan@example.org' },
  { name: 'Jonas Weber', address: 'jweber@example.net' },
  { name: 'Leila Haddad', address: 'leila@example.com' },
  { name: 'Marcus Bell', address: 'marcus.bell@example.org' },
  { name: 'Mei Chen', address: 'mei@example.net' },
  { name: 'Zofia Wójcik', address: 'zofia@example.com' },
  { name: 'Ruth Abara', address: 'ruth@example.org' },
  { name: 'Theo Marchetti', address: 'theo@example.net' },
];

const CLIENTS: Person[] = [
  { name: 'Amara Nwosu', address: 'amara@tidewaterpress.example.com' },
  { name: 'Claire Dubois', address: 'claire@maisonverte.example.com' },
  { name: 'Vikram Shah', address: 'vikram@holmgardens.example.org' },
  { name: 'Esther Kim', address: 'esther@northlight.example.com' },
  { name: 'Callum Reid', address: 'callum@reidandsons.example.com' },
  { name: 'Yusuf Demir', address: 'yusuf@commonground.example.org' },
];

const CLOSINGS = ['', 'Best,\n', 'Thanks,\n', 'Talk soon,\n', 'Warmly,\n'];
const MINUTE_MS = 60_000;

const getFirstName = ({ name }: Person) => name.replace(/ .*/, '');

function formatQuote({ date, from, text = '' }: Draft): string {
  const attribution = `On ${date.toUTCString().slice(0, 16)}, ${from ?? ''} wrote:`;
  return `\n\n${attribution}\n${text.replace(/^/gm, '> ')}`;
}

function createThread(
  random: Random,
  startDate: Date,
  mailboxName: string,
  person: Person,
  [subject, ...bodies]: Topic,
): Draft[] {
  const personAddress = `${person.name} <${person.address}>`;
  const threadId = `${startDate.getTime()}.${random.nextInteger(0, 2 ** 30)}`;
  const getMessageId = (index: number) => `<${threadId}.${index}@mail.example.com>`;
  const drafts: Draft[] = [];
  for (const [index, body] of bodies.entries()) {
    const previous = drafts.at(-1);
    const isFromOwner = index % 2 === 1;
    const greeting = !previous && random.nextBoolean(0.3) ? 'Hi Nora,\n\n' : '';
    const signature = random.pickItem(CLOSINGS) + getFirstName(isFromOwner ? SAMPLE_OWNER : person);
    const delayMs = random.nextInteger(8, 240) * MINUTE_MS;
    drafts.push({
      mailboxName: isFromOwner ? 'Sent' : mailboxName,
      date: previous ? new Date(previous.date.getTime() + delayMs) : startDate,
      from: isFromOwner ? OWNER_ADDRESS : personAddress,
      to: isFromOwner ? personAddress : OWNER_ADDRESS,
      subject: previous ? `Re: ${subject}` : subject,
      messageId: getMessageId(index),
      headers: previous && { 'In-Reply-To': getMessageId(index - 1), References: getMessageId(0) },
      text: `${greeting}${body}\n\n${signature}${previous ? formatQuote(previous) : ''}`,
      flags: [
        SEEN,
        ...(!isFromOwner && index < bodies.length - 1 ? [ANSWERED] : []),
        ...(!isFromOwner && random.nextBoolean(0.1) ? [FLAGGED] : []),
      ],
    });
  }
  return drafts;
}

export function createPersonalThread(random: Random, date: Date): Draft[] {
  const topic = random.pickItem(PERSONAL_TOPICS);
  return createThread(random, date, 'INBOX', random.pickItem(FRIENDS), topic);
}

export function createClientThread(random: Random, date: Date): Draft[] {
  const topic = random.pickItem(CLIENT_TOPICS);
  return createThread(random, date, 'Clients', random.pickItem(CLIENTS), topic);
}
