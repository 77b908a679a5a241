import { countFittingChips } from '../tokens/countFittingChips';

const LINE = {
  caption: 'Insert',
  pickerLabel: 'More…',
  width: 328,
  fontScale: 1,
};
const LABELS = ['Amount', 'text', 'title', 'Request.status'];

describe('countFittingChips', () => {
  it('counts every label on a wide line', () => {
    expect(countFittingChips(LABELS, { ...LINE, width: 800 })).toBe(4);
  });

  it('stops at the first label that overflows', () => {
    expect(countFittingChips(LABELS, LINE)).toBe(3);
  });

  it('counts fewer labels at a larger font scale', () => {
    expect(countFittingChips(LABELS, { ...LINE, fontScale: 1.5 })).toBe(2);
  });

  it('keeps a first label that is wider than the line', () => {
    expect(countFittingChips(['x'.repeat(60), 'text'], LINE)).toBe(1);
  });
});
