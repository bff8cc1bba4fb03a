import type { Random } from './random';
import { getRemoteImageUrl } from './remote-images';
import { SEEN, type Draft } from './sample-message';

type Story = [title: string, summary: string];

interface Publication {
  name: string;
  domain: string;
  color: string;
  stories: Story[];
}

// prettier-ignore
const PUBLICATIONS: Publication[] = [
  { name: 'The Long Path', domain: 'longpath', color: '#1f5c4d', stories: [
    ['Three days on the Holm ridge', 'Forty miles, two huts and one very persistent goat. Our route notes, with the water stops marked.'],
    ['In praise of turning back', 'A mountain guide on the summits she didn’t reach, and why she remembers them best.'],
    ['The map that was wrong for ninety years', 'A surveyor’s slip put a lake on the wrong side of a hill. People still go looking for it.'],
    ['How to dry boots without ruining them', 'Newspaper, moving air and no radiator. A cobbler explains the rest.'],
    ['Six walks that start at a station', 'Leave the car at home. Each of these ends near a bakery or a pub.'],
    ['What the lichen is telling you', 'Clean air, old stone and a rough guide to north, if you know which kind to read.'],
    ['A night in the last fire lookout', 'It has 112 steps, one chair and the best sunrise in the county.'],
    ['The people who mend the trail', 'We spent a wet Saturday carrying stones with the volunteers.'],
  ] },
  { name: 'Second Helpings', domain: 'secondhelpings', color: '#a2432a', stories: [
    ['One pot of beans, four dinners', 'Cook them slowly on Sunday and the week more or less takes care of itself.'],
    ['You are under-toasting your spices', 'Thirty more seconds in a dry pan changes the whole dish.'],
    ['A cake for people who don’t bake', 'One bowl, olive oil and two oranges. It is better on the second day.'],
    ['The case for the small onion', 'Sweeter, quicker and never half-wrapped at the back of the fridge.'],
    ['Dumplings with my aunt', 'She has never measured anything, so I followed her around with a scale.'],
    ['Soup from almost nothing', 'Stale bread, garlic and an egg. Ready before the table is set.'],
    ['Pickle it by Thursday', 'A quick brine for the vegetables that you bought with good intentions.'],
    ['Rice, finally explained', 'We cooked eleven pots to find out how much the rinsing matters.'],
  ] },
  { name: 'Margins', domain: 'margins', color: '#33427a', stories: [
    ['The sign painter of Canal Street', 'At 81, he still rules every line by eye. We asked him how.'],
    ['Why old timetables read so well', 'Dense, plain and set in one size: lessons from the railway printers.'],
    ['What to charge for a book cover', 'Two hundred illustrators shared their rates. The spread surprised us.'],
    ['A short history of the ampersand', 'It began as two letters in a hurry and was once the end of the alphabet.'],
    ['Drawing with only two inks', 'Overprinting gives you a third color for free, and sometimes a fourth.'],
    ['Keep the ugly sketchbook', 'The one that you aren’t afraid to spoil is the one where the work happens.'],
    ['Inside a paper mill', 'From rags to deckle edge in nine photographs.'],
    ['How to say no to a rush job', 'Three replies that keep both the client and your weekend.'],
  ] },
];

const SANS_SERIF = 'font-family:Helvetica,Arial,sans-serif';

const formatStory = ([title, summary]: Story) => `
<tr><td style="padding:24px 40px;border-top:1px solid #e8e4da">
  <h2 style="margin:0 0 8px;font:bold 21px Georgia,serif;color:#22211e">${title}</h2>
  <p style="margin:0;font:17px/26px Georgia,serif;color:#55524b">${summary}</p>
</td></tr>`;

function formatIssue(publication: Publication, number: number, lead: Story, others: Story[]) {
  const { name, domain, color } = publication;
  return `<html><body style="margin:0;background:#f3f0e8">
<table width="600" align="center" cellpadding="0" cellspacing="0" style="background:#ffffff">
<tr><td align="center" style="padding:28px 40px;background:${color};color:#ffffff">
  <div style="font:bold 32px Georgia,serif">${name}</div>
  <div style="${SANS_SERIF};font-size:13px;letter-spacing:2px;padding-top:6px">ISSUE ${number}</div>
</td></tr>
<tr><td><img src="${getRemoteImageUrl(number)}" width="600" height="280" alt="Hills under a low sun" style="display:block"></td></tr>
<tr><td style="padding:32px 40px 40px">
  <h1 style="margin:0 0 12px;font:bold 30px/36px Georgia,serif;color:#22211e">${lead[0]}</h1>
  <p style="margin:0 0 28px;font:19px/29px Georgia,serif;color:#55524b">${lead[1]}</p>
  <a href="https://${domain}.example.com/issues/${number}" style="${SANS_SERIF};padding:13px 24px;border-radius:4px;background:${color};color:#ffffff;font-weight:bold;text-decoration:none">Read the story</a>
</td></tr>${others.map(formatStory).join('')}
<tr><td align="center" style="${SANS_SERIF};padding:24px 40px;background:#f3f0e8;font-size:13px;color:#66625a">
  You signed up at ${domain}.example.com.
  <a href="https://${domain}.example.com/unsubscribe" style="color:#66625a">Unsubscribe</a>
</td></tr>
</table></body></html>`;
}

export function createNewsletter(random: Random, date: Date): Draft[] {
  const publication = random.pickItem(PUBLICATIONS);
  const { name, domain, stories } = publication;
  const lead = random.pickItem(stories);
  const offset = random.nextInteger(0, stories.length - 3);
  const others = stories.filter((story) => story !== lead).slice(offset, offset + 2);
  const issueNumber = (date.getUTCFullYear() - 2018) * 12 + date.getUTCMonth();
  return [
    {
      mailboxName: 'Newsletters',
      date,
      from: `${name} <letters@${domain}.example.com>`,
      subject: lead[0],
      text: [lead[1], ...others.map((story) => story.join('\n'))].join('\n\n'),
      html: formatIssue(publication, issueNumber, lead, others),
      headers: { 'List-Unsubscribe': `<https://${domain}.example.com/unsubscribe>` },
      flags: random.nextBoolean(0.3) ? [] : [SEEN],
    },
  ];
}
