import { createBackgroundExecution } from '../backgroundExecution';

function createExecution() {
  return createBackgroundExecution({ setExecuting: jest.fn(), setListening: jest.fn() });
}

describe('waitUntilReleased', () => {
  it('resolves at once when nothing is executing', async () => {
    await expect(createExecution().waitUntilReleased()).resolves.toBeUndefined();
  });

  it('stays pending through repeated holds, until the release', async () => {
    const execution = createExecution();
    const onRelease = jest.fn();
    execution.setExecuting(true);
    const released = execution.waitUntilReleased().then(onRelease);

    execution.setExecuting(true);
    await Promise.resolve();
    expect(onRelease).not.toHaveBeenCalled();

    execution.setExecuting(false);
    await released;
    expect(onRelease).toHaveBeenCalledTimes(1);
  });
});
