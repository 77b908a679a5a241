import type { Page } from '@playwright/test';
import type { EditorDriver } from '../support/editor';
import type { PreviewApp } from '../support/previewApp';
import type { Touch } from '../support/touch';
import type { DatasetName } from './datasets';

export interface SceneContext {
  page: Page;
  app: PreviewApp;
  touch: Touch;
  editor: EditorDriver;
}

export type SceneFunction = (context: SceneContext) => Promise<unknown>;

/** A string taps the first reachable button whose name starts with it. */
export type Action = string | SceneFunction;

export interface Scene {
  /** Without one, the scene starts on a fresh install. */
  dataset?: DatasetName;
  /** By view name, the actions that lead there from the previous view. */
  views: Record<string, Action[]>;
}

export type Scenes = Record<string, Scene>;
