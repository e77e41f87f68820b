import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInboxUnreadCount } from '@hooks/queries/useInboxUnreadCount';
import { useOpenIssueCount } from '@hooks/queries/useReviewerIssues';
import { ReviewerHomeScreen } from '@screens/reviewer/home/ReviewerHomeScreen';
import { ReviewerIssuesScreen } from '@screens/reviewer/issues/ReviewerIssuesScreen';
import { InboxScreen } from '@screens/reviewer/messages/InboxScreen';
import { TerritoriesScreen } from '@screens/reviewer/territories/TerritoriesScreen';
import type { ReviewerTabParams } from './routes';
import { buildTabOptions, renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<ReviewerTabParams>();

export function ReviewerTabs(): ReactNode {
  const { t } = useTranslation();
  const openIssueCount = useOpenIssueCount();
  const inboxUnreadCount = useInboxUnreadCount();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen
        name="ReviewerHome"
        component={ReviewerHomeScreen}
        options={buildTabOptions(t('tabs.home'), Inbox)}
      />
      <Tab.Screen
        name="Territories"
        component={TerritoriesScreen}
        options={buildTabOptions(t('tabs.territories'), MapIcon)}
      />
      <Tab.Screen
        name="ReviewerIssues"
        component={ReviewerIssuesScreen}
        options={buildTabOptions(t('tabs.issues'), Flag, openIssueCount)}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={buildTabOptions(t('tabs.messages'), MessageCircle, inboxUnreadCount)}
      />
    </Tab.Navigator>
  );
}
