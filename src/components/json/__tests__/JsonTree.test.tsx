import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { renderInShell } from '../../../../dev/testing/renderInShell';
import type { JsonValue } from '../../../model/json';
import { JsonTree } from '../JsonTree';

function createNestedObject(width: number, depth: number): JsonValue {
  const child = depth === 0 ? 'leaf' : createNestedObject(width, depth - 1);
  return Object.fromEntries(
    Array.from({ length: width }, (_, index) => [`key${index}`, child]),
  );
}

describe('JsonTree', () => {
  it('tells each type and empty value apart', () => {
    renderInShell(
      <JsonTree value={{ a: '1', b: 1, c: false, d: null, e: [], f: {} }} />,
    );
    for (const line of [
      'a: "1"',
      'b: 1',
      'c: false',
      'd: null',
      'e: []',
      'f: {}',
    ]) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
  });

  it('collapses and expands a nested object', async () => {
    renderInShell(<JsonTree value={{ body: { total: 7 } }} />);
    await pressControl('body, 1 field');
    expect(screen.queryByText('total: 7')).toBeNull();
    await pressControl('body, 1 field');
    expect(screen.getByText('total: 7')).toBeOnTheScreen();
  });

  it('pages a long list', async () => {
    const items = Array.from({ length: 100_000 }, (_, index) => index);
    renderInShell(<JsonTree value={items} />);
    expect(screen.queryByText('20: 20')).toBeNull();
    await pressControl('Show more (99,980 left)');
    expect(screen.getByText('20: 20')).toBeOnTheScreen();
  });

  it('clips a long text until asked for more', async () => {
    renderInShell(<JsonTree value={{ text: `${'a'.repeat(1000)}END` }} />);
    expect(screen.queryByText(/END/)).toBeNull();
    await pressControl(/^Show more/);
    expect(screen.getByText(/END"$/)).toBeOnTheScreen();
  });

  it.each([4, 8, 50])('mounts few rows of a deep object %i wide', width => {
    renderInShell(<JsonTree value={createNestedObject(width, 5)} />);
    expect(screen.getAllByText(/^key\d+$/).length).toBeLessThanOrEqual(60);
  });

  it.each([
    ['items[0].price', ['items', '0', 'price']],
    ['items', ['items']],
    ['["a.b"]', ['a.b']],
  ])('selects %s', async (label, path) => {
    const onSelectPath = jest.fn();
    renderInShell(
      <JsonTree
        value={{ items: [{ price: 3 }], 'a.b': 1 }}
        onSelectPath={onSelectPath}
      />,
    );
    await pressControl(`Use ${label}`);
    expect(onSelectPath).toHaveBeenCalledWith(path);
  });
});
