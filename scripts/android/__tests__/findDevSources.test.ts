import { findDevSources } from '../findDevSources';

describe('findDevSources', () => {
  it('finds absolute and relative paths inside dev/', () => {
    const sourcePaths = ['/app/dev/fakes/clock.ts', 'dev/sampleData.ts'];

    expect(findDevSources(sourcePaths, '/app')).toEqual(sourcePaths);
  });

  it('ignores other directories whose name contains dev', () => {
    const sourcePaths = [
      '/home/dev/app/src/App.tsx',
      '/home/dev/app/devices/index.ts',
      '/home/dev/app/node_modules/library/dev/index.js',
    ];

    expect(findDevSources(sourcePaths, '/home/dev/app')).toEqual([]);
  });
});
