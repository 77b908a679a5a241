import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { openEditor } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createBlankWorkflow } from '../../model/workflow';
import { createUniqueName } from '../../workflow/names';
import { ActionMenuSheet } from '../shared';

interface CreateWorkflowSheetProps {
  isOpen: boolean;
  onRequestClose: () => void;
}

export function CreateWorkflowSheet(
  props: CreateWorkflowSheetProps,
): ReactElement {
  const { workflows, platform } = useServices();
  const navigation = useAppNavigation();

  function openBlankWorkflow(): void {
    const name = createUniqueName(
      t('workflows.create.defaultName'),
      workflows.state.getState().map(workflow => workflow.name),
    );
    const draft = createBlankWorkflow(name, platform.clock.now());
    openEditor(navigation, { workflowId: draft.id, draft });
  }

  return (
    <ActionMenuSheet
      {...props}
      title={t('workflows.create.title')}
      actions={[
        {
          label: t('workflows.create.blank'),
          description: t('workflows.create.blankDescription'),
          icon: Plus,
          onPress: openBlankWorkflow,
        },
        {
          label: t('workflows.create.template'),
          description: t('workflows.create.templateDescription'),
          icon: LayoutTemplate,
          onPress: () => navigation.navigate('Templates'),
        },
      ]}
    />
  );
}
