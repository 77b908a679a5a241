import Power from 'lucide-react-native/icons/power';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useToastConstraint } from '../../hooks/useToastConstraint';
import { useValidationContext } from '../../hooks/useValidationContext';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { listValidSources } from '../../workflow/edits/edgeEdits';
import { validateWorkflow } from '../../workflow/validateWorkflow';
import { Canvas, type CanvasControls } from '../canvas/Canvas';
import { NodeConfigSheet } from '../fields/NodeConfigSheet';
import { Screen, ScreenHeader } from '../layout';
import { useRunLauncher } from '../runs/useRunLauncher';
import { useWorkflowSwitch } from '../workflows/useWorkflowSwitch';
import { CanvasOverlay } from './CanvasOverlay';
import { ConnectAfterButton } from './ConnectAfterButton';
import { createEditorCommands } from './editorCommands';
import { EditorSheets } from './EditorSheets';
import { EditorToolbar, TOOLBAR_HEIGHT } from './EditorToolbar';
import { GuideCard } from './GuideCard';
import { listMostSevereProblems } from './listMostSevereProblems';
import { NextActionButton } from './NextActionButton';
import { ProblemCountButton } from './ProblemCountButton';
import { useDraftSaving } from './useDraftSaving';
import { useGuidedSetup } from './useGuidedSetup';

/** The guide card's usual height with its gap, which the canvas keeps clear. */
const GUIDE_CLEARANCE = 104;
const NEXT_ACTION_CLEARANCE = TOUCH_TARGET_SIZE + spacing.sm;

export function Editor({ store }: { store: EditorStore }): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const { focusNodeId, isGuided = false } = useRouteParams<'Editor'>();
  const insets = useSafeAreaInsets();
  const launchRun = useRunLauncher();
  const switchWorkflow = useWorkflowSwitch();
  const {
    draft,
    selectedNodeId,
    sheet,
    testRun,
    openSheet,
    closeSheet,
    trackRun,
  } = useStore(store);
  const form = sheet?.kind === 'form' ? sheet : null;
  const selectedNode = draft.nodes.find(({ id }) => id === selectedNodeId);
  const canvasRef = useRef<CanvasControls>(null);
  const commands = useMemo(
    () => createEditorCommands(store, canvasRef, services),
    [services, store],
  );
  const guidedSetup = useGuidedSetup(store, commands, isGuided);
  const nextStep = guidedSetup?.nextStep;
  const { status, isSaving, workflowToSwitchOn, saveDraft } =
    useDraftSaving(store);
  const problems = validateWorkflow(draft, useValidationContext());
  const severeProblems = listMostSevereProblems(problems);
  const severity = draft.nodes.length > 0 && severeProblems[0]?.severity;
  const toolbarBottom = insets.bottom + spacing.md;
  const connectSources = selectedNode
    ? listValidSources(draft, selectedNode.id)
    : [];
  const canConnectAfter = selectedNode && connectSources.length > 0;
  const bottomInset =
    toolbarBottom +
    TOOLBAR_HEIGHT +
    (guidedSetup ? GUIDE_CLEARANCE : 0) +
    (canConnectAfter || workflowToSwitchOn ? NEXT_ACTION_CLEARANCE : 0);

  const [barsHeight, setBarsHeight] = useState(TOOLBAR_HEIGHT);
  useToastConstraint({ clearance: spacing.md + barsHeight });

  useEffect(() => services.runs.subscribe(trackRun), [services, trackRun]);

  useEffect(() => {
    if (focusNodeId !== undefined) {
      commands.openNodeErrors(focusNodeId);
      // Cleared so that a second request for the same node is a change.
      navigation.setParams({ focusNodeId: undefined });
    }
  }, [commands, focusNodeId, navigation]);

  function startTestRun(): void {
    void launchRun(draft, 'test');
  }

  async function handleSave(): Promise<void> {
    if ((await saveDraft()) && !nextStep) {
      guidedSetup?.dismiss();
    }
  }

  const header = (
    <ScreenHeader
      title={draft.name}
      subtitle={t(`canvas.statuses.${status}`)}
      onBack={navigation.goBack}
      titleAction={{
        label: t('canvas.rename.action', { name: draft.name }),
        onPress: commands.renameWorkflow,
      }}
      trailing={
        severity && (
          <ProblemCountButton
            severity={severity}
            problemCount={severeProblems.length}
            onPress={commands.showNextProblem}
          />
        )
      }
    />
  );

  return (
    <Screen isFullBleed header={header}>
      <Canvas
        ref={canvasRef}
        workflow={draft}
        problems={problems}
        testRun={testRun}
        selectedNodeId={selectedNodeId}
        handlers={commands}
        bottomInset={bottomInset}
      />
      <CanvasOverlay
        nodeCount={draft.nodes.length}
        bottomInset={bottomInset}
        commands={commands}
        onFindNode={() => openSheet({ kind: 'find' })}
      />
      <View
        pointerEvents="box-none"
        onLayout={event => setBarsHeight(event.nativeEvent.layout.height)}
        style={[styles.bottomBars, { bottom: toolbarBottom }]}
      >
        {canConnectAfter && (
          <ConnectAfterButton
            workflow={draft}
            nodeId={selectedNode.id}
            sources={connectSources}
            onConnect={commands.onConnect}
          />
        )}
        {workflowToSwitchOn && (
          <NextActionButton
            icon={Power}
            label={t('canvas.save.switchOn')}
            onPress={() => switchWorkflow(workflowToSwitchOn, true)}
          />
        )}
        {guidedSetup && (
          <GuideCard
            guidedSetup={guidedSetup}
            workflow={draft}
            hasPassedTest={testRun?.status === 'succeeded'}
            onOpenNode={commands.setUpNode}
            onTestRun={startTestRun}
            onSave={handleSave}
          />
        )}
        <EditorToolbar
          store={store}
          isSaving={isSaving}
          onAddNode={() => commands.openPalette({ kind: 'center' })}
          onTestRun={startTestRun}
          onSave={handleSave}
        />
      </View>
      <EditorSheets store={store} commands={commands} />
      <NodeConfigSheet
        workflow={draft}
        nodeId={form?.nodeId ?? null}
        shouldShowErrors={form?.shouldShowErrors}
        progress={nextStep?.nodeId === form?.nodeId ? nextStep : undefined}
        onSave={node => {
          commands.updateNode(node);
          guidedSetup?.continueAfter(node.id);
        }}
        onOpenMenu={nodeId => commands.onNodeAction(nodeId, 'menu')}
        onClose={() => form && closeSheet(form)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomBars: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
});
