/**
 * Takeout writes Gmail's own labels in the language of the account. The English and French names
 * are from real exports, and the others follow Gmail's interface.
 */
const SYSTEM_LABELS = {
  unread: ['unread', 'non lus', 'ungelesen', 'no leídos', 'da leggere', 'não lida', 'ongelezen'],
  starred: [
    ...['starred', 'favoris', 'suivis', 'markiert', 'destacados', 'speciali', 'com estrela'],
    'met ster',
  ],
  draft: ['drafts', 'brouillons', 'entwürfe', 'borradores', 'bozze', 'rascunhos', 'concepten'],
  discarded: [
    ...['trash', 'bin', 'spam', 'corbeille', 'papierkorb', 'papelera', 'cestino', 'lixeira'],
    'prullenbak',
  ],
  /** Opened, Important and Archived: states that are not a place where mail is filed. */
  state: [
    ...['opened', 'ouvert', 'geöffnet', 'abierto', 'aperti', 'aberta', 'geopend'],
    ...['important', 'wichtig', 'importante', 'importanti', 'belangrijk'],
    ...['archived', 'messages archivés', 'archiviert', 'archivados', 'archiviati', 'arquivada'],
    'gearchiveerd',
  ],
};
/** Inbox tabs ("Category Personal") and the keywords of IMAP clients ("IMAP_$Forwarded"). */
const GENERATED_LABEL = /^(?:(?:Category|Cat[eé]gor[ií][ae]|Kategorie)[\s:]|IMAP_)/;

function isLabelOfType(label: string, type: keyof typeof SYSTEM_LABELS): boolean {
  return SYSTEM_LABELS[type].includes(label.toLowerCase());
}

/** Splits a decoded X-Gmail-Labels value at the commas that are outside quotes. */
export function splitLabels(headerValue: string): string[] {
  return (headerValue.match(/\s*"(?:[^"]|"")*"\s*(?=,|$)|[^,]+/g) ?? [])
    .map((field) =>
      field.trim().replace(/^"(.*)"$/, (_, label: string) => label.replace(/""/g, '"')),
    )
    .filter((label) => label !== '');
}

/** Sent mail has neither "Unread" nor "Opened", so only "Unread" marks a message as unread. */
export function getLabelFlags(labels: readonly string[]): string[] {
  const hasLabel = (type: keyof typeof SYSTEM_LABELS) =>
    labels.some((label) => isLabelOfType(label, type));
  return [
    ...(hasLabel('unread') ? [] : ['\\Seen']),
    ...(hasLabel('starred') ? ['\\Flagged'] : []),
    ...(hasLabel('draft') ? ['\\Draft'] : []),
  ];
}

/**
 * Returns the path of the one label to file a message under, or an empty path if it has none.
 * Gmail shows mail in Trash or Spam only there. Otherwise the last label wins, because Takeout
 * lists the user's own labels after Inbox and Sent in every language.
 */
export function getLabelPath(labels: readonly string[]): string[] {
  const filingLabels = labels.filter(
    (label) =>
      !isLabelOfType(label, 'unread') &&
      !isLabelOfType(label, 'starred') &&
      !isLabelOfType(label, 'state') &&
      !GENERATED_LABEL.test(label),
  );
  const label = labels.find((label) => isLabelOfType(label, 'discarded')) ?? filingLabels.pop();
  return (label ?? '').split('/').filter((segment) => segment.trim() !== '');
}
