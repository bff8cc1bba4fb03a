import { getErrorCode } from '../../core/errors/archive-error';
import { ErrorBanner } from '../../ui/banner';
import { formatBytes } from '../../ui/format';
import { useMissingBytes } from './queries';

/** Shows why a security change was refused. Errors about the password belong to its field. */
export function RefusalBanner({ error }: { error: unknown }) {
  const code = getErrorCode(error);
  if (error === null || code === 'incorrectPassword' || code === 'lockedOut') return null;
  return code === 'noSpaceForCopy' ? <MissingSpaceBanner /> : <ErrorBanner code={code} />;
}

function MissingSpaceBanner() {
  const missingBytes = useMissingBytes().data;
  const explanation = missingBytes
    ? `The archive is copied before the original is removed. Free up ${formatBytes(missingBytes)} on this phone and try again.`
    : undefined;
  return <ErrorBanner code="noSpaceForCopy" explanation={explanation} />;
}
