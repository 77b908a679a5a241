import { expect, type Locator, type Page } from '@playwright/test';
import type { Port, Workflow } from '../../src/model/workflow';
import { saveWorkflow, tapButton } from './actions';
import type { Touch } from './touch';

/** Drives the editor. Nodes are named by their labels, palette entries by their titles. */
export class EditorDriver {
  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {}

  getCard(label: string): Locator {
    return this.page.getByTestId('canvas-content').getByTestId(`node-${label}`);
  }

  getPort(label: string, port: Port = 'out'): Locator {
    return this.getCard(label).getByTestId(`port-${port}`);
  }

  getToolbarButton(name: string): Locator {
    return this.page.getByRole('toolbar').getByRole('button', { name });
  }

  /** Opens a blank workflow from the Workflows tab. */
  async createWorkflow(): Promise<void> {
    await tapButton(this.page, 'Create');
    await tapButton(this.page, /^Blank workflow/);
    await expect(this.getToolbarButton('Add node')).toBeVisible();
  }

  /** Opens a blank workflow, and adds the trigger `title` from the canvas's hint. */
  async createWorkflowWithTrigger(title: string): Promise<void> {
    await this.createWorkflow();
    await tapButton(this.page, 'Add a trigger');
    await this.pickPaletteEntry(title);
  }

  /** Stores `workflow`, and opens it from the Workflows tab. */
  async openWorkflow(workflow: Workflow): Promise<void> {
    await expect(
      this.page.getByRole('button', { name: 'Create', exact: true }),
    ).toBeVisible();
    await saveWorkflow(this.page, workflow);
    await this.page.getByTestId('workflow-card').getByText(workflow.name).tap();
    await expect(this.page.getByTestId('canvas')).toBeVisible();
  }

  /** Adds an unconnected node. A trigger's form opens if it has fields. */
  async addNode(title: string): Promise<void> {
    await this.getToolbarButton('Add node').tap();
    await this.pickPaletteEntry(title);
  }

  /** Adds a node by tapping a port of `label`. Its form opens if there is something to enter. */
  async addNodeAfter(label: string, title: string, port?: Port): Promise<void> {
    await this.fitToScreen();
    await this.touch.tap(this.getPort(label, port));
    await this.pickPaletteEntry(title);
  }

  async pickPaletteEntry(title: string): Promise<void> {
    const palette = this.page.getByRole('dialog', { name: 'Add node' });
    await palette.getByRole('button', { name: title, exact: true }).tap();
    await expect(palette).toBeHidden();
  }

  /** Drags from a port of `fromLabel` to the card `toLabel`. */
  async connect(
    fromLabel: string,
    toLabel: string,
    port?: Port,
  ): Promise<void> {
    await this.fitToScreen();
    await this.touch.drag(this.getPort(fromLabel, port), this.getCard(toLabel));
  }

  /** Opens the node's form. */
  async openNode(label: string): Promise<void> {
    await this.fitToScreen();
    await this.touch.tap(this.getCard(label));
    await expect(this.page.getByRole('dialog')).toBeVisible();
  }

  /** Also waits until the sheets have closed. */
  async fitToScreen(): Promise<void> {
    await expect(
      this.page.getByRole('dialog', { includeHidden: true }),
    ).toHaveCount(0);
    await tapButton(this.page, 'Fit to screen');
  }

  async rename(name: string): Promise<void> {
    await tapButton(this.page, /^Rename /);
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await tapButton(this.page, 'Rename');
  }

  async save(): Promise<void> {
    await this.getToolbarButton('Save').tap();
    await expect(this.page.getByText(/^Saved/).first()).toBeVisible();
  }

  /** Taps Test run, which opens the run or first asks for a sample payload. */
  async startTestRun(): Promise<void> {
    await this.getToolbarButton('Test run').tap();
  }

  async goBack(): Promise<void> {
    await tapButton(this.page, 'Back');
  }
}
