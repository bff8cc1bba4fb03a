import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { formatFullDate } from '../../ui/format-date';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { Text } from '../../ui/text';
import { formatAddress } from './format-address';
import { type HeaderFields, listRecipientFields } from './message-header';

interface DetailsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  fields: HeaderFields;
  onChooseEncoding: () => void;
}

/** Shows in full, as selectable text, what the header shortens. */
export function DetailsSheet({ isOpen, onClose, fields, onChooseEncoding }: DetailsSheetProps) {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Details"
      action={{ label: 'Done', onPress: onClose }}
      footer={<Button variant="neutral" label="Change text encoding" onPress={onChooseEncoding} />}
    >
      <Detail label="Subject" value={fields.subject} />
      <Detail label="From" value={fields.from ? formatAddress(fields.from) : ''} />
      <Detail label="Date" value={fields.date === null ? '' : formatFullDate(fields.date)} />
      {listRecipientFields(fields).map(([label, recipients]) => (
        <Detail key={label} label={label} value={recipients.map(formatAddress).join('\n')} />
      ))}
    </BottomSheet>
  );
}

function Detail({ label, value }: { label: string; value: string }) {
  if (value === '') return null;
  return (
    <View style={styles.detail}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      <Text variant="subhead" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: 2 } });
