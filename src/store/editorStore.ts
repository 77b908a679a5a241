import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Run } from '../model/run';
import type { Edge, Workflow } from '../model/workflow';
import type { NodeCategory } from '../nodes/definition';
import type { EdgeSource } from '../workflow/edits/edgeEdits';
import { hasSameContent } from '../workflow/edits/hasSameContent';
import type { Point } from '../workflow/layout/cardLayout';

/** Where the palette's node goes. */
export type NodePlacement =
  | { kind: 'center'; category?: NodeCategory }
  | { kind: 'afterPort'; source: EdgeSource; center?: Point }
  | { kind: 'onEdge'; edge: Edge };

type EditorSheet =
  | { kind: 'palette'; placement: NodePlacement }
  | { kind: 'form'; nodeId: string; shouldShowErrors: boolean }
  | { kind: 'nodeMenu' | 'connect' | 'disconnect'; nodeId: string }
  | { kind: 'edgeMenu'; edge: Edge }
  | { kind: 'find' };

export interface EditorState {
  draft: Workflow;
  /** Earlier drafts, oldest first. They share their unchanged nodes and edges. */
  undoStack: readonly Workflow[];
  redoStack: readonly Workflow[];
  selectedNodeId: string | null;
  sheet: EditorSheet | null;
  /** The latest test run, until the next edit. */
  testRun: Run | null;
  /** Records one undo entry, unless `edit` changes nothing or throws. */
  applyEdit(edit: (draft: Workflow) => Workflow): void;
  undo(): void;
  redo(): void;
  selectNode(nodeId: string | null): void;
  openSheet(sheet: EditorSheet): void;
  /** Closes `sheet`, unless another has replaced it. */
  closeSheet(sheet: EditorSheet): void;
  /** Receives each state of any run, and keeps those of this draft's test run. */
  trackRun(run: Run): void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(initialDraft: Workflow): EditorStore {
  return createStore<EditorState>((set, get) => {
    function setDraft(
      draft: Workflow,
      undoStack: readonly Workflow[],
      redoStack: readonly Workflow[],
    ): void {
      set({ draft, undoStack, redoStack, testRun: null });
    }

    return {
      draft: initialDraft,
      undoStack: [],
      redoStack: [],
      selectedNodeId: null,
      sheet: null,
      testRun: null,
      applyEdit(edit) {
        const { draft, undoStack } = get();
        const editedDraft = edit(draft);
        if (!hasSameContent(draft, editedDraft)) {
          setDraft(editedDraft, [...undoStack, draft], []);
        }
      },
      undo() {
        const { draft, undoStack, redoStack } = get();
        const previousDraft = undoStack.at(-1);
        if (previousDraft) {
          setDraft(previousDraft, undoStack.slice(0, -1), [
            ...redoStack,
            draft,
          ]);
        }
      },
      redo() {
        const { draft, undoStack, redoStack } = get();
        const nextDraft = redoStack.at(-1);
        if (nextDraft) {
          setDraft(nextDraft, [...undoStack, draft], redoStack.slice(0, -1));
        }
      },
      selectNode: selectedNodeId => set({ selectedNodeId }),
      openSheet: sheet => set({ sheet }),
      closeSheet(sheet) {
        if (get().sheet === sheet) {
          set({ sheet: null });
        }
      },
      trackRun(run) {
        const { draft, testRun } = get();
        const isNewTestRun =
          run.isTest && run.workflowId === draft.id && run.status === 'queued';
        if (isNewTestRun || run.id === testRun?.id) {
          set({ testRun: run });
        }
      },
    };
  });
}

/** An unsaved workflow, whose `saved` is undefined, has changes once it has a node or an edit. */
export function hasUnsavedChanges(
  { draft, undoStack }: EditorState,
  saved: Workflow | undefined,
): boolean {
  const initialDraft = undoStack[0] ?? draft;
  return !hasSameContent(draft, saved ?? { ...initialDraft, nodes: [] });
}
