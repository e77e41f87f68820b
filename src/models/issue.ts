import type { Schemas } from './apiTypes';
import type { Provider } from './provider';

export type Issue = Schemas['IssueRecord'];
export type IssueType = Schemas['IssueType'];
export type IssueState = Schemas['IssueState'];
/** An issue that the server does not have yet shows the state of its queue item. */
export type IssueDisplayState = IssueState | 'queued' | 'refused';

export interface AgentIssue extends Issue {
  displayState: IssueDisplayState;
  provider: Provider | null;
}

export interface IssueFilter {
  state?: IssueState;
  type?: IssueType;
}

export const ISSUE_STATES: IssueState[] = ['open', 'acknowledged', 'resolved'];
export const ISSUE_TYPES: IssueType[] = [
  'access',
  'provider_unreachable',
  'document',
  'app',
  'other',
];
