import type {
  RootRouteParams,
  useAppNavigation,
} from '../../hooks/useAppNavigation';

type AppNavigation = ReturnType<typeof useAppNavigation>;
type EditorParams = RootRouteParams['Editor'];

/** Returns the workflow id of the topmost editor in the stack. */
export function findOpenEditorId(
  navigation: AppNavigation,
): string | undefined {
  const route = navigation
    .getState()
    .routes.filter(({ name }) => name === 'Editor')
    .at(-1);
  return (route?.params as EditorParams | undefined)?.workflowId;
}

/** Returns to the workflow's open editor, which keeps its draft, or else opens a new one. */
export function openEditor(
  navigation: AppNavigation,
  params: EditorParams,
): void {
  if (findOpenEditorId(navigation) === params.workflowId) {
    navigation.popTo('Editor', params, { merge: true });
  } else {
    navigation.push('Editor', params);
  }
}
