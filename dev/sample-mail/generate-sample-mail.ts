import { createClientThread, createPersonalThread } from './conversations';
import { createFeaturedMail } from './featured-mail';
import { createNewsletter } from './newsletters';
import { createNotice, createSpam } from './notices';
import { Random } from './random';
import { createShopReceipt, createTravelReceipt } from './receipts';
import { buildSampleMessage, type Draft, type SampleMessage } from './sample-message';

interface SampleMailOptions {
  /** Subjects and bodies repeat above the default, but every message stays unique. */
  count?: number;
  seed?: number;
}

type DraftFactory = (random: Random, date: Date) => Draft[];

const DAY_MS = 86_400_000;
const FIRST_DAY = Date.UTC(2019, 0, 1) / DAY_MS;
const LAST_DAY = Date.UTC(2026, 9, 15) / DAY_MS;

// The weights match the amount of text of each kind, so the default count repeats almost nothing.
const WEIGHTED_FACTORIES: [DraftFactory, number][] = [
  [createPersonalThread, 36],
  [createClientThread, 18],
  [createShopReceipt, 48],
  [createTravelReceipt, 16],
  [createNewsletter, 24],
  [createNotice, 16],
  [createSpam, 6],
];
const FACTORIES = WEIGHTED_FACTORIES.flatMap(([factory, weight]) =>
  Array<DraftFactory>(weight).fill(factory),
);

/** A daytime instant. Recent years get more mail. */
function createDate(random: Random): Date {
  const day = LAST_DAY - Math.floor(random.nextFloat() ** 1.6 * (LAST_DAY - FIRST_DAY));
  return new Date(day * DAY_MS + random.nextInteger(7 * 3600, 19 * 3600) * 1000);
}

/** Yields invented mail from 2019 to 2026, oldest first. Equal options give equal bytes. */
export function* generateSampleMail(options: SampleMailOptions = {}): Iterable<SampleMessage> {
  const { count = 240, seed = 1 } = options;
  const random = new Random(seed);
  const drafts = createFeaturedMail();
  while (drafts.length < count) {
    const createDrafts = random.pickItem(FACTORIES);
    drafts.push(...createDrafts(random, createDate(random)));
  }
  const sortedDrafts = drafts
    .slice(0, count)
    .sort((first, second) => first.date.getTime() - second.date.getTime());
  for (const [index, draft] of sortedDrafts.entries()) {
    yield buildSampleMessage(draft, `sample.${seed}.${index}@mail.example.com`);
  }
}
