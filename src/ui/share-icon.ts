import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';

import { IS_ANDROID } from './tokens';

/** Each platform has its own symbol for the share sheet. */
export const SHARE_ICON = IS_ANDROID ? Share2 : Share;
