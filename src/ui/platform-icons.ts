import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';

import { IS_ANDROID } from './tokens';

export const MENU_ICON = IS_ANDROID ? EllipsisVertical : Ellipsis;
export const SHARE_ICON = IS_ANDROID ? Share2 : Share;
