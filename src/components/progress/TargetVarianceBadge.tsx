import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusAppearance } from '@components/ui/Badge';
import type { TargetStatus } from '@models/targetStatus';

const APPEARANCES: Record<TargetStatus['kind'], StatusAppearance> = {
  none: { icon: CircleDashed, color: 'textSecondary' },
  notStarted: { icon: CalendarClock, color: 'textSecondary' },
  firstDay: { icon: Sunrise, color: 'primaryForeground' },
  zero: { icon: Check, color: 'success' },
  positive: { icon: TrendingUp, color: 'success' },
  negative: { icon: TrendingDown, color: 'warning' },
  reached: { icon: Trophy, color: 'success' },
  exceeded: { icon: Trophy, color: 'success' },
  missed: { icon: TrendingDown, color: 'warning' },
};

export function TargetVarianceBadge({ status }: { status: TargetStatus }): ReactNode {
  const { t } = useTranslation('performance');
  const { kind, count } = status;
  return <Badge {...APPEARANCES[kind]} label={t(`variance.${kind}`, { count })} />;
}
