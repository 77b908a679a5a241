import type {
  AppNavigation,
  RootRouteParams,
  TabRouteParams,
} from './useAppNavigation';

type EditorParams = RootRouteParams['Editor'];

/** Returns the workflow id of the topmost editor in the stack. */
export function findOpenEditorId(
  navigation: AppNavigation,
): string | undefined {
  const route = navigation
    .getState()
    .routes.filter(({ name }) => name === 'Editor')
    .at(-1);
  // React Navigation does not narrow params by route name.
  return (route?.params as EditorParams | undefined)?.workflowId;
}

/** Returns to the workflow's open editor, which keeps its draft, or else opens a new one. */
export function openEditor(
  navigation: AppNavigation,
  params: EditorParams,
): void {
  navigation.navigate('Editor', params, { pop: true, merge: true });
}

/** Returns to the tabs, or opens them above an open editor, which keeps its draft and form. */
export function openTab(
  navigation: AppNavigation,
  screen: keyof TabRouteParams,
): void {
  navigation.navigate(
    'Tabs',
    { screen },
    { pop: findOpenEditorId(navigation) === undefined },
  );
}
