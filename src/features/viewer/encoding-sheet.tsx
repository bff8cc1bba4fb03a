import { CHARSET_CHOICES } from '../../core/mime/charset-choices';
import { RadioRow } from '../../ui/choice-rows';
import { Group } from '../../ui/group';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';

const CHOICES = [{ charset: null, label: 'Automatic' }, ...CHARSET_CHOICES];

interface EncodingSheetProps {
  isOpen: boolean;
  onClose: () => void;
  charset: string | null;
  onSelect: (charset: string | null) => void;
}

export function EncodingSheet({ isOpen, onClose, charset, onSelect }: EncodingSheetProps) {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Text encoding"
      explanation="Choose the language that it was written in. The saved message stays as it is."
      action={{ label: 'Cancel', onPress: onClose }}
    >
      <Group variant="plain" role="radiogroup" aria-label="Text encoding">
        {CHOICES.map((choice) => (
          <RadioRow
            key={choice.label}
            title={choice.label}
            isChecked={choice.charset === charset}
            onSelect={() => onSelect(choice.charset)}
          />
        ))}
      </Group>
    </BottomSheet>
  );
}
