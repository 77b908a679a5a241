import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { Editor } from '../../components/editor/Editor';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createEditorStore } from '../../store/editorStore';

/** Reads the workflow once, so the draft survives a change of the other params. */
function WorkflowEditor(): ReactElement {
  const { workflows } = useServices();
  const navigation = useAppNavigation();
  const { workflowId, draft } = useRouteParams<'Editor'>();
  const [store] = useState(() => {
    const workflow = workflows.findWorkflow(workflowId) ?? draft;
    return workflow && createEditorStore(workflow);
  });
  if (store) {
    return <Editor store={store} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('canvas.title')} onBack={navigation.goBack} />
      }
    >
      <EmptyState
        icon={FileX}
        tone="muted"
        title={t('validation.errors.workflowMissing')}
        message={t('canvas.missing.message')}
        action={{
          label: t('canvas.missing.action'),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  return <WorkflowEditor key={useRouteParams<'Editor'>().workflowId} />;
}
