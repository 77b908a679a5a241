import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AiProvider } from '../model/aiProvider';
import type { RunStatus } from '../model/run';
import type { Workflow } from '../model/workflow';
import type { Permission } from '../platform/device';
import type { RunRequest } from '../services/runs/runJob';
import type { TemplateId } from '../services/templates/templates';

export type TabRouteParams = {
  Workflows: undefined;
  Runs: { workflowId?: string; status?: RunStatus } | undefined;
  Data: undefined;
  Settings: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  Editor: {
    workflowId: string;
    /** A workflow that is not saved yet. */
    draft?: Workflow;
    /** Centers this node and opens its form. */
    focusNodeId?: string;
    /** Leads through the missing fields to a test run. */
    isGuided?: boolean;
  };
  Run: {
    runId: string;
    /** The request of a test that was just started, with its possibly unsaved workflow. */
    testRequest?: RunRequest;
  };
  SamplePayload: { workflow: Workflow; origin: 'test' | 'manual' };
  Table: { tableId: string };
  Templates: { templateId?: TemplateId } | undefined;
  ProviderSettings: { provider: AiProvider };
  WebhookSettings: undefined;
  Secrets: undefined;
  Permission: { permission: Permission };
  About: undefined;
  Licenses: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RootRouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation();
}

/** Returns the params of the enclosing screen, whose route name is `Name`. */
export function useRouteParams<
  Name extends keyof RootRouteParams,
>(): RootRouteParams[Name] {
  // React Navigation does not narrow params by route name.
  return useRoute<RouteProp<RootRouteParams, Name>>()
    .params as RootRouteParams[Name];
}
