import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { RunRequest } from '../../services/runs/runJob';

/** Returns a function that starts a run, and opens it above the current screen or in its place. */
export function useRunStarter(
  transition: 'navigate' | 'replace',
): (request: RunRequest) => Promise<void> {
  const { runs } = useServices();
  const navigation = useAppNavigation();

  return async request => {
    const params = {
      runId: await runs.startRun(request),
      testRequest: request.origin === 'test' ? request : undefined,
    };
    if (transition === 'replace') {
      navigation.replace('Run', params);
    } else {
      navigation.navigate('Run', params);
    }
  };
}
