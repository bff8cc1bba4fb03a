import { getLabelPath, splitLabels } from './gmail-labels';

it.each([
  ['', []],
  ['Inbox, Sent,', ['Inbox', 'Sent']],
  ['"Quill, Tarrant",Inbox', ['Quill, Tarrant', 'Inbox']],
  ['"The ""big"" one",12" records', ['The "big" one', '12" records']],
])('splits %j', (headerValue, expectedLabels) => {
  expect(splitLabels(headerValue)).toEqual(expectedLabels);
});

it.each([
  [['Inbox', 'Important', 'Opened', 'Category Personal'], ['Inbox']],
  [
    ['Inbox', 'Travel/2023', 'Starred', 'IMAP_$Forwarded'],
    ['Travel', '2023'],
  ],
  [['Trash', 'Opened', 'Travel'], ['Trash']],
  [['Boîte de réception', 'Non lus', 'Catégorie : Personnel'], ['Boîte de réception']],
  [['Archived', 'Opened'], []],
])('files the labels %j under %j', (labels, expectedPath) => {
  expect(getLabelPath(labels)).toEqual(expectedPath);
});
