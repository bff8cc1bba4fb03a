import type { Random } from './random';
import type { Draft } from './sample-message';

type Notice = [sender: string, subject: string, text: string];

// prettier-ignore
const NOTICES: Notice[] = [
  ['Alder Street Library', 'Two books are due on Monday', 'You can renew both online, unless someone else has asked for them.'],
  ['Alder Street Library', 'We’re open late on Thursdays', 'From next week the reading room stays open until nine.'],
  ['Linden Dental', 'Appointment reminder: Tuesday, 8:40', 'Please arrive five minutes early, and tell us if your medication has changed.'],
  ['Linden Dental', 'Time for a check-up', 'It has been a year since we saw you. Mornings are easiest to book.'],
  ['Marlow Lettings', 'Water off on Wednesday morning', 'The main valve is being replaced. Service should be back by noon.'],
  ['Marlow Lettings', 'Smoke alarm inspection', 'Our engineer will call between ten and two. You don’t need to be home.'],
  ['Harbor Credit Union', 'Your new card is in the mail', 'Your current card keeps working until you activate the new one.'],
  ['Harbor Credit Union', 'Your annual interest summary', 'Sign in to download it. You may need it for your tax return.'],
  ['Quarry Lane Gardens', 'Compost delivery this weekend', 'Two barrows a plot, please, until everyone has had a turn.'],
  ['Quarry Lane Gardens', 'The gate code has changed', 'Ask any committee member for the new one, and do close the gate behind you.'],
  ['Eastside Pool', 'Lane swimming moves to 6:30', 'The early session starts half an hour sooner while the small pool is retiled.'],
  ['Parcel Post', 'We left your parcel with a neighbor', 'It was signed for at number 20 at 2:14 this afternoon.'],
  ['City Clerk', 'Your parking permit is approved', 'It is linked to your license plate, so there is nothing to display.'],
  ['Orpheum Cinema', 'Your seats for Friday: row F', 'Doors open at 7:15. The film starts on time, with no trailers.'],
  ['Riverside Choir', 'Rehearsal is in the side hall', 'Bring a pencil and the blue folder. Altos, we start with you.'],
  ['Oakum Insurance', 'Your policy renews next month', 'Your premium is unchanged. Tell us if you’ve bought anything valuable.'],
];

// prettier-ignore
const SPAM: Notice[] = [
  ['Prize Department', 'FINAL NOTICE: claim your reward', 'You have been selected from millions. Respond within 24 hours.'],
  ['Rank Booster', 'I found 14 errors on your website', 'Dear owner, we can put you on the first page, guaranteed.'],
  ['Delivery Center', 'Your package could not be delivered!!', 'A small fee is outstanding. Confirm your details to release it.'],
  ['Vitality Labs', 'Doctors are amazed by this root', 'Feel twenty years younger by the weekend, or your money back.'],
  ['Coin Insider', 'Last chance to get in early', 'Our members tripled their savings while they slept.'],
  ['Warranty Services', 'About your vehicle’s coverage', 'Our records show that your protection is about to lapse.'],
];

function createDraft([sender, subject, text]: Notice, mailboxName: string, date: Date): Draft {
  const domain = sender.toLowerCase().replace(/ /g, '');
  const from = `${sender} <notices@${domain}.example.org>`;
  return { mailboxName, date, from, subject, text: `${text}\n\n${sender}` };
}

export function createNotice(random: Random, date: Date): Draft[] {
  return [createDraft(random.pickItem(NOTICES), 'INBOX', date)];
}

export function createSpam(random: Random, date: Date): Draft[] {
  return [{ ...createDraft(random.pickItem(SPAM), 'Spam', date), flags: [] }];
}
