import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { RadioRow } from '../../ui/choice-rows';
import { formatCount } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { FormField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import type { ImportFormValues } from './import-form-values';

/** Keeps the options below the list within reach. */
const COLLAPSED_ROW_COUNT = 4;
/** The row's padding, the radio button and the gap after it. */
const FIELD_INSET = SPACING.lg + 22 + SPACING.md;

interface TargetFieldsProps {
  form: UseFormReturn<ImportFormValues>;
  mailboxes: MailboxNode[];
}

export function TargetFields({ form: { control }, mailboxes }: TargetFieldsProps) {
  const { value: mailboxId, onChange: selectMailbox } = useController({
    control,
    name: 'mailboxId',
  }).field;
  const [isExpanded, setIsExpanded] = useState(mailboxes.length <= COLLAPSED_ROW_COUNT + 1);
  const visibleMailboxes = mailboxes.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || id === mailboxId,
  );

  return (
    <Section title="Import into">
      <View role="radiogroup" aria-label="Import into" style={styles.groups}>
        <Group>
          <RadioRow
            title="A new mailbox"
            isChecked={mailboxId === null}
            onSelect={() => selectMailbox(null)}
          />
          {mailboxId === null && (
            <View style={styles.field}>
              <FormField
                control={control}
                name="name"
                label="Mailbox name"
                labelContent={null}
                placeholder="Mailbox name"
                autoCapitalize="sentences"
                returnKeyType="done"
              />
            </View>
          )}
        </Group>
        {mailboxes.length > 0 && (
          <Group>
            {visibleMailboxes.map(({ id, name, pathNames }) => (
              <RadioRow
                key={id}
                title={name}
                value={pathNames.at(-2)}
                numberOfLines={1}
                isChecked={id === mailboxId}
                onSelect={() => selectMailbox(id)}
              />
            ))}
            {!isExpanded && (
              <ListRow
                icon={ChevronDown}
                color="accent"
                title={`Show all ${formatCount(mailboxes.length)} mailboxes`}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </Group>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  field: { paddingLeft: FIELD_INSET, paddingRight: SPACING.lg, paddingBottom: SPACING.lg },
});
