import { DeletionRequestScreen } from '@screens/reviewer/deletion/DeletionRequestScreen';
import { DeletionRequestsScreen } from '@screens/reviewer/deletion/DeletionRequestsScreen';
import { ReviewerIssueDetailScreen } from '@screens/reviewer/issues/ReviewerIssueDetailScreen';
import { ThreadScreen } from '@screens/reviewer/messages/ThreadScreen';
import { ReviewerProviderScreen } from '@screens/reviewer/provider/ReviewerProviderScreen';
import { ReviewPackageScreen } from '@screens/reviewer/review/ReviewPackageScreen';
import { SearchScreen } from '@screens/reviewer/search/SearchScreen';
import { AgentPerformanceScreen } from '@screens/reviewer/targets/AgentPerformanceScreen';
import { TargetsScreen } from '@screens/reviewer/targets/TargetsScreen';
import { TerritoryDetailScreen } from '@screens/reviewer/territories/TerritoryDetailScreen';
import { TerritoryEditorScreen } from '@screens/reviewer/territories/TerritoryEditorScreen';
import { TerritoryProvidersScreen } from '@screens/reviewer/territories/TerritoryProvidersScreen';
import { ReviewerTabs } from './ReviewerTabs';
import { Stack } from './stack';

export const reviewerScreens = (
  <Stack.Group>
    <Stack.Screen name="ReviewerTabs" component={ReviewerTabs} />
    <Stack.Screen name="ReviewPackage" component={ReviewPackageScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="ReviewerProvider" component={ReviewerProviderScreen} />
    <Stack.Screen name="TerritoryDetail" component={TerritoryDetailScreen} />
    <Stack.Screen name="TerritoryProviders" component={TerritoryProvidersScreen} />
    <Stack.Screen name="TerritoryEditor" component={TerritoryEditorScreen} />
    <Stack.Screen name="Targets" component={TargetsScreen} />
    <Stack.Screen name="AgentPerformance" component={AgentPerformanceScreen} />
    <Stack.Screen name="ReviewerIssueDetail" component={ReviewerIssueDetailScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
    <Stack.Screen name="DeletionRequest" component={DeletionRequestScreen} />
  </Stack.Group>
);
