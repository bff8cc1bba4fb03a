import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import type { DateRange } from '../../core/date-range';
import { SwitchRow } from '../../ui/choice-rows';
import { DateRangeFields } from '../../ui/date-range-fields';
import { Group } from '../../ui/group';
import { Section } from '../../ui/section';
import type { ImportFormValues } from './import-form-values';
import type { PickedFiles } from './use-picked-files';

type SwitchName = 'groupByLabel' | 'groupByFile' | 'fetchExternal';

interface ImportOptionFieldsProps {
  form: UseFormReturn<ImportFormValues>;
  pickedFiles: PickedFiles;
}

export function ImportOptionFields({ form, pickedFiles }: ImportOptionFieldsProps) {
  const { control, setValue } = form;
  const values = useWatch({ control });
  const { errors } = useFormState({ control });

  function changeRange({ fromDay, toDay }: DateRange): void {
    setValue('fromDay', fromDay, { shouldDirty: true });
    setValue('toDay', toDay, { shouldDirty: true, shouldValidate: true });
  }
  const bindSwitch = (name: SwitchName) => ({
    isChecked: values[name] === true,
    onChange: (isChecked: boolean) => setValue(name, isChecked, { shouldDirty: true }),
  });

  return (
    <>
      <Section title="Date range">
        <DateRangeFields
          variant="card"
          range={{ fromDay: values.fromDay ?? null, toDay: values.toDay ?? null }}
          onChange={changeRange}
          errorText={errors.toDay?.message}
        />
      </Section>
      <Section title="Options">
        <Group>
          {pickedFiles.hasLabels && (
            <SwitchRow
              title="Turn Gmail labels into mailboxes"
              subtitle="Each message goes under one label."
              {...bindSwitch('groupByLabel')}
            />
          )}
          {pickedFiles.hasSeveralMailboxes && (
            <SwitchRow
              title="Keep folders apart"
              subtitle="Each file or folder gets a mailbox."
              {...bindSwitch('groupByFile')}
            />
          )}
          <SwitchRow
            title="Download external content"
            subtitle="Saves remote images. Senders may see the download."
            {...bindSwitch('fetchExternal')}
          />
        </Group>
      </Section>
    </>
  );
}
