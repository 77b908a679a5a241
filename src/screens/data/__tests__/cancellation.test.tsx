import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import { insertRows } from '../../../../dev/testing/tables';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';

/** Each row fills a storage page, so a scan takes several reads. */
const ROWS = Array.from({ length: 60 }, (_, index) => ({
  name: `Note ${index}`,
  text: 'x'.repeat(40_000),
}));

async function openNotes() {
  const app = await startApp();
  await insertRows(app, 'notes', ROWS);
  await renderApp(app);
  await pressControl('Data', 'tab');
  await pressControl(/^notes/);
  return app;
}

/** Keeps storage reads pending until `resumeReads`. */
function suspendReads({ platform: { keyValueStore, clock } }: TestApp) {
  const { getMany } = keyValueStore;
  let resolveSuspension!: () => void;
  const suspension = new Promise<void>(resolve => {
    resolveSuspension = resolve;
  });
  const readSpy = jest
    .spyOn(keyValueStore, 'getMany')
    .mockImplementation(async keys => {
      await suspension;
      return getMany(keys);
    });
  return {
    readSpy,
    resumeReads: () =>
      act(() => {
        resolveSuspension();
        return clock.advance(0);
      }),
  };
}

async function searchRows(text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Search rows'), text),
  );
}

beforeEach(resetDialogs);

it('stops reading rows when the table is left during a search', async () => {
  const app = await openNotes();
  const { readSpy, resumeReads } = suspendReads(app);
  await searchRows('absent');
  await pressControl('Back');
  await resumeReads();
  expect(readSpy).toHaveBeenCalledTimes(1);
});

it('lists only the matches of the latest search', async () => {
  const app = await openNotes();
  const { resumeReads } = suspendReads(app);
  await searchRows('Note 5');
  await searchRows('Note 59');
  await resumeReads();
  expect(screen.getByTestId('table-row')).toHaveTextContent(/^Note 59/);
});

it.each(['Cancel', 'Close'])(
  'shares no file and shows no error after %s during an export',
  async buttonName => {
    const app = await openNotes();
    await pressControl('Export');
    const { resumeReads } = suspendReads(app);
    await pressControl('Share');
    await pressControl(buttonName);
    await resumeReads();
    expect(app.platform.phone.getState().sharedDocuments).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);
