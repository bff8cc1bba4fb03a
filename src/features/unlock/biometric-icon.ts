import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { IconComponent } from '../../ui/icon';

export function getBiometricIcon(methodName: string): IconComponent {
  return methodName === 'Face ID' ? ScanFace : Fingerprint;
}
