import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MediaKind } from '@models/media';
import type { EditorStep, PackageState } from '@models/package';
import type { ProviderStatus } from '@models/provider';

export type AgentTabParams = {
  AgentHome: undefined;
  Prospects: undefined;
  Packages: { state?: PackageState } | undefined;
  Revisits: undefined;
  Messages: undefined;
};

export type ReviewerTabParams = {
  ReviewerHome: undefined;
  Territories: undefined;
  ReviewerIssues: undefined;
  Inbox: undefined;
};

type AgentStackParams = {
  AgentTabs: NavigatorScreenParams<AgentTabParams> | undefined;
  FindNearby: undefined;
  ProviderForm: { providerId?: string } | undefined;
  ProviderDetail: { providerId: string };
  CheckIn: { providerId: string };
  DayRoute: undefined;
  PackageEditor: { packageId: string; step?: EditorStep };
  Camera: { packageId: string; kind: MediaKind };
  SubmissionConfirmation: { packageId: string };
  PackageDetail: { packageId: string };
  Performance: undefined;
  RevisitForm:
    { revisitId?: string; providerId?: string; reason?: string; dayIndex?: number } | undefined;
  Issues: undefined;
  IssueForm: { providerId?: string } | undefined;
  IssueDetail: { issueId: string };
  SyncStatus: undefined;
};

type ReviewerStackParams = {
  ReviewerTabs: NavigatorScreenParams<ReviewerTabParams> | undefined;
  /** queueTerritoryId is the queue's territory filter, which "Review next" keeps. */
  ReviewPackage: { packageId: string; queueTerritoryId?: string };
  Search: { text?: string } | undefined;
  ReviewerProvider: { providerId: string };
  TerritoryDetail: { territoryId: string };
  TerritoryProviders: { territoryId: string; view: 'list' | 'map'; status?: ProviderStatus };
  TerritoryEditor: { territoryId?: string } | undefined;
  Targets: { territoryId?: string; month?: string } | undefined;
  AgentPerformance: { agentId: string; month?: string };
  ReviewerIssueDetail: { issueId: string };
  Thread: { agentId: string };
  DeletionRequests: undefined;
  DeletionRequest: { requestId: string };
};

type SharedStackParams = {
  PhotoViewer: { photos: { mediaId: string; label: string }[]; initialIndex: number };
  RequestDeletion: { providerId: string; businessName: string };
  Settings: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
};

export type StackParams = AgentStackParams & ReviewerStackParams & SharedStackParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
