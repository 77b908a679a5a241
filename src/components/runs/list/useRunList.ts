import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices';
import type { RunFilter } from '../../../services/runs/runHistory';
import { createRunList, type RunList, type RunListState } from './runList';

type LiveRunList = RunListState & Pick<RunList, 'loadNextPage' | 'refresh'>;

/** Follows the matching runs while the screen is focused. */
export function useRunList({ workflowId, status }: RunFilter): LiveRunList {
  const services = useServices();
  const { state, start, loadNextPage, refresh } = useMemo(
    () => createRunList(services, { workflowId, status }),
    [services, workflowId, status],
  );
  useFocusEffect(useCallback(() => start(), [start]));
  return { ...useStore(state), loadNextPage, refresh };
}
