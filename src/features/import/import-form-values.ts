import Joi from 'joi';

import { DATE_RANGE_KEYS } from '../../core/archive/date-range-schema';
import type { ImportOptions } from '../../core/archive/import/start-import';
import { mailboxNameSchema } from '../../core/archive/mailboxes/mailbox-name';
import type { DateRange } from '../../core/date-range';
import type { PickedFiles } from './use-picked-files';

export interface ImportFormValues extends DateRange {
  /** Null for a new mailbox, which `name` names. */
  mailboxId: string | null;
  name: string;
  groupByLabel: boolean;
  groupByFile: boolean;
  fetchExternal: boolean;
}

export const DEFAULT_VALUES: ImportFormValues = {
  mailboxId: null,
  name: '',
  fromDay: null,
  toDay: null,
  groupByLabel: true,
  groupByFile: true,
  fetchExternal: false,
};

export function createImportSchema(topLevelNames: readonly string[]) {
  const newNameSchema = mailboxNameSchema.custom((name: string, helpers) =>
    topLevelNames.includes(name)
      ? helpers.message({ custom: 'You already have this mailbox. Choose it below, or rename.' })
      : name,
  );
  return Joi.object<ImportFormValues>({
    name: Joi.when('mailboxId', { is: null, then: newNameSchema }),
    ...DATE_RANGE_KEYS,
  }).unknown();
}

export function listImportableFiles({ files }: PickedFiles) {
  return files.flatMap(({ file, errorCode }) => (errorCode === null ? file : []));
}

export function toImportOptions(values: ImportFormValues, pickedFiles: PickedFiles): ImportOptions {
  const { mailboxId, name, fromDay, toDay } = values;
  return {
    files: listImportableFiles(pickedFiles),
    target: mailboxId === null ? { type: 'new', name } : { type: 'existing', mailboxId },
    dateRange: { fromDay, toDay },
    groupByLabel: values.groupByLabel && pickedFiles.hasLabels,
    groupByFile: values.groupByFile && pickedFiles.hasSeveralMailboxes,
    fetchExternal: values.fetchExternal,
  };
}
