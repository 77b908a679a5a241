import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../../../package.json';
import { notices } from '../licenses.json';

// After a failure, run `npm run bundle:android` and then `npm run licenses`.
describe('licenses.json', () => {
  it('has the declared license of each dependency', () => {
    const expectedNotices = Object.keys(dependencies).map(name => {
      const manifest = readFileSync(
        `node_modules/${name}/package.json`,
        'utf8',
      );
      return { name, license: JSON.parse(manifest).license };
    });
    expect(notices.map(({ name, license }) => ({ name, license }))).toEqual(
      expect.arrayContaining(expectedNotices),
    );
  });

  it('has a notice for each bundled font family', () => {
    const noticeNames = notices.map(({ name }) => name.replaceAll(' ', ''));
    const families = readdirSync('assets/fonts')
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => fileName.split('_')[0]);
    expect(noticeNames).toEqual(expect.arrayContaining(families));
  });
});
