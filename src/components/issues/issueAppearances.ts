import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Construction from 'lucide-react-native/icons/construction';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { StatusAppearance } from '@components/ui/Badge';
import type { IconComponent } from '@components/ui/Icon';
import type { IssueDisplayState, IssueType } from '@models/issue';

export const ISSUE_TYPE_ICONS: Record<IssueType, IconComponent> = {
  access: Construction,
  provider_unreachable: PhoneOff,
  document: FileText,
  app: Smartphone,
  other: Flag,
};

export const ISSUE_STATE_APPEARANCES: Record<IssueDisplayState, StatusAppearance> = {
  queued: { icon: Clock, color: 'primaryForeground' },
  refused: { icon: CircleAlert, color: 'error' },
  open: { icon: CircleDot, color: 'warning' },
  acknowledged: { icon: Eye, color: 'info' },
  resolved: { icon: Check, color: 'success' },
};
