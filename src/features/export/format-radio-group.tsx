import type { ExportFormat } from '../../core/archive/export/start-export';
import { RadioRow } from '../../ui/choice-rows';
import { Group } from '../../ui/group';

const FORMAT_ROWS = [
  { format: 'mbox', title: 'Mailbox file (.mbox)', subtitle: 'For importing into a mail app' },
  { format: 'eml', title: 'Message file (.eml)', subtitle: 'Opens directly in most mail apps' },
] as const;

interface FormatRadioGroupProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatRadioGroup({ format: selectedFormat, onChange }: FormatRadioGroupProps) {
  return (
    <Group variant="plain" role="radiogroup" aria-label="File format">
      {FORMAT_ROWS.map(({ format, ...row }) => (
        <RadioRow
          key={format}
          {...row}
          isChecked={format === selectedFormat}
          onSelect={() => onChange(format)}
        />
      ))}
    </Group>
  );
}
