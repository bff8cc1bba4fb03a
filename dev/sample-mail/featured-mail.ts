import { buildMessage, type AttachmentOptions } from '../../test/build-message';
import { formatHtmlTable } from './html-table';
import { createPdfAttachment, type TableRow } from './pdf';
import { createLandscapePng } from './png';
import { getRemoteImageUrl } from './remote-images';
import { ANSWERED, FLAGGED, OWNER_ADDRESS, SEEN, type Draft } from './sample-message';

const ELIAS = 'Elias Lindqvist <elias@example.com>';

const SHELF_INVOICE: TableRow[] = [
  ['Three oak shelves', '$540.00'],
  ['Deposit paid', '−$150.00'],
  ['Due January 8', '$390.00'],
];

const INVITATION = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'PRODID:-//Tidewater Press//Calendar//EN',
  'METHOD:REQUEST',
  'BEGIN:VEVENT',
  'UID:launch-2026@tidewaterpress.example.com',
  'DTSTAMP:20261112T151000Z',
  'DTSTART:20261203T180000Z',
  'DTEND:20261203T200000Z',
  'SUMMARY:Launch party for The Tide Book',
  'LOCATION:Pellam Books',
  'ORGANIZER;CN=Amara Nwosu:mailto:amara@tidewaterpress.example.com',
  'ATTENDEE;RSVP=TRUE:mailto:nora@example.com',
  'END:VEVENT',
  'END:VCALENDAR',
  '',
].join('\r\n');

function createPhoto(filename: string, seed: number): AttachmentOptions {
  const content = createLandscapePng({ seed, width: 1200, height: 800, hasNoise: true });
  return { filename, contentType: 'image/png', content };
}

function createMailWithAttachments(): Omit<Draft, 'mailboxName'>[] {
  return [
    {
      date: new Date('2026-12-14T16:18Z'),
      from: 'Tomás Ferreira <tomas@joinery.example.com>',
      cc: ELIAS,
      subject: 'Kitchen shelves: final invoice',
      html: `<p>Hi Nora,</p>
<p>The last coat of oil went on this morning. The invoice is attached, less your deposit.</p>
${formatHtmlTable(SHELF_INVOICE)}
<p>Best wishes,<br>Tomás</p>`,
      attachments: [
        createPdfAttachment('Invoice-0417.pdf', 'Ferreira Joinery', 'Invoice 0417', SHELF_INVOICE),
        createPhoto('where-the-oak-grew.png', 7),
      ],
      flags: [SEEN, FLAGGED],
    },
    {
      date: new Date('2026-12-02T19:42Z'),
      from: 'Ingrid Lindqvist <ingrid@example.net>',
      subject: 'Grandpa’s paintings, scanned at last',
      text: 'The one from 1962 made me cry. It’s the view from the old house, before the road came.\n\nKeep these somewhere safe, won’t you?\n\nLove,\nMom',
      attachments: [createPhoto('Evening, 1962.png', 1), createPhoto('The far field.png', 4)],
      flags: [SEEN, FLAGGED, ANSWERED],
    },
    {
      date: new Date('2026-11-27T10:05Z'),
      from: 'Marlow Lettings <office@marlow.example.com>',
      subject: 'Signed lease for 18 Quarry Lane',
      text: 'Please keep this copy for your records. Your new term starts on January 1.\n\nMarlow Lettings',
      attachments: [
        createPdfAttachment('Lease 2027.pdf', 'Residential lease', '18 Quarry Lane', [
          ['Term', '12 months'],
          ['Monthly rent', '$1,450.00'],
          ['Pets', 'One cat'],
        ]),
      ],
    },
    {
      date: new Date('2026-11-12T15:10Z'),
      from: 'Amara Nwosu <amara@tidewaterpress.example.com>',
      subject: 'Invitation: launch party for The Tide Book',
      text: 'December 3 at six, upstairs at Pellam Books. Bring a pen, because people will want it signed.\n\nAmara',
      attachments: [
        {
          filename: 'invite.ics',
          contentType: 'text/calendar; method=REQUEST',
          content: INVITATION,
        },
      ],
    },
    {
      date: new Date('2026-11-09T08:31Z'),
      from: ELIAS,
      subject: 'Fwd: Boiler repair',
      text: 'Owen sent this to me by mistake. Can you file it with the house things?\n\nE.',
      attachments: [
        {
          filename: 'Boiler repair.eml',
          contentType: 'message/rfc822',
          content: buildMessage({
            date: new Date('2026-11-08T17:20Z'),
            from: 'Owen Pritchard <owen@pritchard.example.com>',
            to: ELIAS,
            subject: 'Boiler repair',
            messageId: 'boiler-repair@pritchard.example.com',
            text: 'The new valve is in and has a two-year warranty. The invoice comes to $185.\n\nOwen',
          }),
        },
      ],
    },
    {
      date: new Date('2026-10-18T18:55Z'),
      from: 'Jonas Weber <jweber@example.net>',
      subject: 'From the top of the ridge',
      text: 'Worth every one of the 900 steps. Here it is at full size, in case you want to paint it.\n\nJonas',
      attachments: [createPhoto('IMG_4821.png', 12)],
    },
  ];
}

function createCorrespondence(): Omit<Draft, 'mailboxName'>[] {
  return [
    {
      date: new Date('2026-12-11T20:07Z'),
      from: 'Priya Raman <priya@example.net>',
      to: [OWNER_ADDRESS, ELIAS, 'Daniel Okafor <dan.okafor@example.org>'],
      subject: 'Re: New Year at the cabin',
      html: `<p>We can drive up on the 30th if someone brings the snow chains. This is the view from the porch:</p>
<p><img src="cid:porch@example.net" width="600" alt="The view from the porch"></p>
<p>And the lake, from the owner’s <a href="https://cabins.example.com/holm">listing</a>:</p>
<p><img src="${getRemoteImageUrl(3)}" width="600" alt="The hills above the lake"></p>
<p>Priya</p>
<p>On Dec 10, Nora Lindqvist wrote:</p>
<blockquote type="cite">It’s booked! Four nights, a wood stove and no signal. Who can get there first?</blockquote>`,
      inlineImages: [
        {
          contentId: 'porch@example.net',
          content: createLandscapePng({ seed: 9, width: 600, height: 340 }),
        },
      ],
      flags: [],
    },
    {
      date: new Date('2026-12-07T09:12Z'),
      from: 'Alder Street Library <notices@alderstreetlibrary.example.org>',
      subject: 'Your hold is ready to collect',
      text: 'We’ll keep it at the front desk until Friday.\n\nA Field Guide to Mosses\nManage your holds: https://library.example.org/holds',
      flags: [],
    },
    {
      date: new Date('2026-11-23T18:26Z'),
      from: 'Daniel Okafor <dan.okafor@example.org>',
      subject: 'That lentil recipe',
      text: 'The trick is to add the lemon after it comes off the heat.\n\n- 1 cup red lentils\n- 2 onions, cooked longer than seems sensible\n- cumin, turmeric and one dried chili\n- a whole lemon\n\nTwenty minutes, lid off. It freezes well.\n\nDan',
    },
    {
      date: new Date('2026-11-19T11:48Z'),
      from: '佐藤 花 <hana@example.net>',
      subject: '京都の紅葉が見頃です',
      text: 'ノラさん\n\nお元気ですか。京都は今、紅葉がとてもきれいです。\n来年の春に東京で会えるのを楽しみにしています。\n\n花',
    },
    {
      date: new Date('2026-11-04T13:37Z'),
      from: 'ليلى حداد <leila@example.com>',
      subject: 'دعوة إلى العشاء يوم الجمعة',
      html: '<div dir="rtl" lang="ar"><p>عزيزتي نورا،</p><p>يسعدنا أن تنضمي إلينا على العشاء يوم الجمعة في الساعة السابعة.</p><p>مع أطيب التحيات،<br>ليلى</p></div>',
    },
    {
      date: new Date('2026-10-26T07:54Z'),
      from: 'נועה לוי <noa@example.org>',
      subject: 'תודה על הציור',
      text: 'נורה היקרה,\n\nהציור הגיע בשלום והוא כבר תלוי בסלון. תודה רבה!\n\nנועה',
    },
  ];
}

/** The newest messages of the inbox, one for each kind of content that the viewer shows. */
export function createFeaturedMail(): Draft[] {
  return [...createMailWithAttachments(), ...createCorrespondence()].map((draft) => ({
    ...draft,
    mailboxName: 'INBOX',
  }));
}
