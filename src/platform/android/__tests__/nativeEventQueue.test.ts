import { createNativeEventQueue } from '../nativeEventQueue';

function createQueue(storedEvents) {
  const onSystemChange = jest.fn();
  const queueModule = { readEvents: async () => storedEvents.map(event => JSON.stringify(event)) };
  return { onSystemChange, queue: createNativeEventQueue(queueModule, onSystemChange) };
}

describe('readEvents', () => {
  it('reports a system change before it returns the events', async () => {
    const storedEvents = [
      { id: 'a', type: 'alarm' },
      { id: 'b', type: 'systemChange' },
    ];
    const { onSystemChange, queue } = createQueue(storedEvents);

    expect(await queue.readEvents()).toEqual(storedEvents);
    expect(onSystemChange).toHaveBeenCalledTimes(1);
  });

  it('reports no system change for an alarm', async () => {
    const { onSystemChange, queue } = createQueue([{ id: 'a', type: 'alarm' }]);

    await queue.readEvents();

    expect(onSystemChange).not.toHaveBeenCalled();
  });
});
