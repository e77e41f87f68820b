import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '@hooks/queries/useUnreadMessageCount';
import { useUnseenDecisionCount } from '@hooks/queries/useUnseenDecisionCount';
import { AgentHomeScreen } from '@screens/agent/home/AgentHomeScreen';
import { MessagesScreen } from '@screens/agent/messages/MessagesScreen';
import { PackagesScreen } from '@screens/agent/packages/PackagesScreen';
import { ProspectsScreen } from '@screens/agent/prospects/ProspectsScreen';
import { RevisitsScreen } from '@screens/agent/revisits/RevisitsScreen';
import type { AgentTabParams } from './routes';
import { buildTabOptions, renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<AgentTabParams>();

export function AgentTabs(): ReactNode {
  const { t } = useTranslation();
  const unseenDecisionCount = useUnseenDecisionCount();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen
        name="AgentHome"
        component={AgentHomeScreen}
        options={buildTabOptions(t('tabs.home'), House)}
      />
      <Tab.Screen
        name="Prospects"
        component={ProspectsScreen}
        options={buildTabOptions(t('tabs.prospects'), MapPin)}
      />
      <Tab.Screen
        name="Packages"
        component={PackagesScreen}
        options={buildTabOptions(t('tabs.packages'), FolderCheck, unseenDecisionCount)}
      />
      <Tab.Screen
        name="Revisits"
        component={RevisitsScreen}
        options={buildTabOptions(t('tabs.revisits'), CalendarClock)}
      />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={buildTabOptions(t('tabs.messages'), MessageCircle, unreadMessageCount)}
      />
    </Tab.Navigator>
  );
}
