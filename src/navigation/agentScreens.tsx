import { CheckInScreen } from '@screens/agent/checkIn/CheckInScreen';
import { DayRouteScreen } from '@screens/agent/dayRoute/DayRouteScreen';
import { CameraScreen } from '@screens/agent/editor/CameraScreen';
import { PackageEditorScreen } from '@screens/agent/editor/PackageEditorScreen';
import { SubmissionConfirmationScreen } from '@screens/agent/editor/SubmissionConfirmationScreen';
import { IssueDetailScreen } from '@screens/agent/issues/IssueDetailScreen';
import { IssueFormScreen } from '@screens/agent/issues/IssueFormScreen';
import { IssuesScreen } from '@screens/agent/issues/IssuesScreen';
import { PackageDetailScreen } from '@screens/agent/packages/PackageDetailScreen';
import { PerformanceScreen } from '@screens/agent/performance/PerformanceScreen';
import { FindNearbyScreen } from '@screens/agent/prospects/FindNearbyScreen';
import { ProviderDetailScreen } from '@screens/agent/providerDetail/ProviderDetailScreen';
import { ProviderFormScreen } from '@screens/agent/providerForm/ProviderFormScreen';
import { RevisitFormScreen } from '@screens/agent/revisits/RevisitFormScreen';
import { SyncStatusScreen } from '@screens/agent/syncStatus/SyncStatusScreen';
import { AgentTabs } from './AgentTabs';
import { Stack } from './stack';

export const agentScreens = (
  <Stack.Group>
    <Stack.Screen name="AgentTabs" component={AgentTabs} />
    <Stack.Screen name="FindNearby" component={FindNearbyScreen} />
    <Stack.Screen name="ProviderForm" component={ProviderFormScreen} />
    <Stack.Screen name="ProviderDetail" component={ProviderDetailScreen} />
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="DayRoute" component={DayRouteScreen} />
    <Stack.Screen name="PackageEditor" component={PackageEditorScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="SubmissionConfirmation" component={SubmissionConfirmationScreen} />
    <Stack.Screen name="PackageDetail" component={PackageDetailScreen} />
    <Stack.Screen name="Performance" component={PerformanceScreen} />
    <Stack.Screen name="RevisitForm" component={RevisitFormScreen} />
    <Stack.Screen name="Issues" component={IssuesScreen} />
    <Stack.Screen name="IssueForm" component={IssueFormScreen} />
    <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </Stack.Group>
);
