import FileArchive from 'lucide-react-native/icons/file-archive';
import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';

import { type ErrorCode, getErrorText } from '../../core/errors/archive-error';
import type { PickedFile } from '../../services/device';
import { Banner, ErrorBanner } from '../../ui/banner';
import { formatBytes, formatCount, formatPlural } from '../../ui/format';
import { FileCard } from '../file-picker/file-card';
import { listImportableFiles } from './import-form-values';
import type { PickedFiles } from './use-picked-files';

const MAX_LISTED_NAME_COUNT = 3;

interface FileSummaryProps {
  pickedFiles: PickedFiles;
  onChange: () => void;
}

/** The files to import or, if there are none, the rejected ones; then why any was rejected. */
export function FileSummary({ pickedFiles, onChange }: FileSummaryProps) {
  const importableFiles = listImportableFiles(pickedFiles);
  const isRejected = importableFiles.length === 0;
  const files = isRejected ? pickedFiles.files.map(({ file }) => file) : importableFiles;
  const size = formatBytes(files.reduce((sum, file) => sum + file.sizeBytes, 0));
  const isSingle = files.length === 1;
  const icon = isSingle ? FileArchive : Files;
  return (
    <>
      <FileCard
        icon={isRejected ? FileX : icon}
        tone={isRejected ? 'danger' : 'accent'}
        title={isSingle ? formatNames(files) : formatPlural(files.length, 'file')}
        subtitle={isSingle ? size : `${size} · ${formatNames(files)}`}
        onChange={onChange}
      />
      <RejectionBanners pickedFiles={pickedFiles} />
    </>
  );
}

/** One banner for each reason, however many files share it. */
function RejectionBanners({ pickedFiles: { files } }: { pickedFiles: PickedFiles }) {
  const errorCodes = new Set<ErrorCode>(files.flatMap(({ errorCode }) => errorCode ?? []));
  return [...errorCodes].map((code) => {
    if (files.length === 1) {
      return <ErrorBanner key={code} code={code} />;
    }
    const rejectedFiles = files.flatMap(({ file, errorCode }) => (errorCode === code ? file : []));
    const { title, explanation } = getErrorText(code);
    return (
      <Banner
        key={code}
        isAnnounced
        tone="warning"
        title={`${formatNames(rejectedFiles)} won’t be imported`}
        explanation={`${title}. ${explanation}`}
      />
    );
  });
}

function formatNames(files: readonly PickedFile[]): string {
  const names = files.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = files.length - names.length;
  return otherCount > 0
    ? `${names.join(', ')} and ${formatCount(otherCount)} more`
    : names.join(', ');
}
