import { sanitizeFileName, toFileUri } from '../fileNames';

describe('sanitizeFileName', () => {
  it('replaces path separators and keeps other scripts', () => {
    expect(sanitizeFileName('../Café 1/2.csv')).toBe('.._Café 1_2.csv');
  });
});

describe('toFileUri', () => {
  it('encodes the characters that would end or alter the path', () => {
    expect(toFileUri('/cache/50% #1.csv')).toBe('file:///cache/50%25%20%231.csv');
  });
});
