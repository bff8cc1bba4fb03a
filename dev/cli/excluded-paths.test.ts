import { findExcludedPaths } from './excluded-paths';

const MAILBOXES = [
  { path: 'INBOX', nameSegments: ['Inbox'], isSelectable: true },
  { path: 'INBOX.Entw&APw-rfe', nameSegments: ['Entwürfe'], isSelectable: true },
  { path: 'INBOX.Clients', nameSegments: ['Clients'], isSelectable: false },
  { path: 'INBOX.Clients.Acme', nameSegments: ['Clients', 'Acme'], isSelectable: true },
  { path: 'INBOX.Clients.Acme.Old', nameSegments: ['Clients', 'Acme', 'Old'], isSelectable: true },
  { path: 'INBOX.ClientsOld', nameSegments: ['ClientsOld'], isSelectable: true },
];

it.each([
  ['inbox', ['INBOX']],
  ['INBOX.Entw&APw-rfe', ['INBOX.Entw&APw-rfe']],
  ['INBOX.Entwürfe', ['INBOX.Entw&APw-rfe']],
  ['Entwu\u0308rfe', ['INBOX.Entw&APw-rfe']],
  ['Clients/Acme', ['INBOX.Clients.Acme']],
  ['Clients', ['INBOX.Clients', 'INBOX.Clients.Acme', 'INBOX.Clients.Acme.Old']],
  ['R&D', ['R&-D']],
])('resolves %s to %j', (name, expected) => {
  expect(findExcludedPaths(MAILBOXES, name)).toEqual(expected);
});
