import { PROCESS_HEADER } from '../../api/http/loopback';
import { AppError } from '../../model/appError';
import type { Workflow } from '../../model/workflow';
import type { RunService } from '../runs/runService';
import type { WorkflowService } from '../workflowService';
import type { RequestHandler } from './connection';
import { createWebhookPayload, TOKEN_PARAMETER } from './payload';
import { getBearerToken, type RequestHead } from './requestHead';
import { listWebhookRoutes } from './routes';

/** Takes the same time wherever `candidate` first differs from `token`. */
function matchesToken(candidate: string, token: string): boolean {
  let difference = Math.abs(candidate.length - token.length);
  for (let index = 0; index < token.length; index++) {
    // eslint-disable-next-line no-bitwise -- A comparison would branch on the token.
    difference |= candidate.charCodeAt(index) ^ token.charCodeAt(index);
  }
  return difference === 0;
}

export function createRequestHandler(
  workflows: WorkflowService,
  runs: RunService,
  getToken: () => string | null,
): RequestHandler {
  /** Checks the token first, so that a sender without it learns no path. */
  function routeRequest(head: RequestHead): {
    workflow: Workflow;
    token: string;
  } {
    const { path, query } = head;
    const token = getToken();
    const candidates = [
      getBearerToken(head) ?? '',
      ...query.getAll(TOKEN_PARAMETER),
    ];
    if (
      token === null ||
      !candidates.some(candidate => matchesToken(candidate, token))
    ) {
      throw new AppError('webhooks.unauthorized');
    }
    if (head.headers.get(PROCESS_HEADER.name) === PROCESS_HEADER.value) {
      throw new AppError('web.ownListener');
    }
    const route = listWebhookRoutes(workflows.state.getState()).find(
      other => other.path === path && other.workflow.enabled,
    );
    if (!route) {
      throw new AppError('webhooks.unknownPath');
    }
    return { workflow: route.workflow, token };
  }

  return {
    checkHead: routeRequest,
    async handleRequest(head, body) {
      // The token or the workflow can change while the body arrives.
      const { workflow, token } = routeRequest(head);
      const triggerPayload = createWebhookPayload(head, body, token);
      const request = { workflow, triggerPayload, origin: 'trigger' } as const;
      try {
        return { status: 202, body: { runId: await runs.startRun(request) } };
      } catch (error) {
        // Only the phone's user can resolve this refusal, so it also goes into Runs.
        if (error instanceof AppError && error.code === 'validation.refused') {
          await runs.recordFailedRun(request, error);
        }
        throw error;
      }
    },
  };
}
