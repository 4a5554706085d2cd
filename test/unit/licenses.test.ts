import { expect, test } from 'vitest';

import licenseNotices from '../../assets/licenses.json';
import packageJson from '../../package.json';

test('`npm run generate:licenses` has listed every production dependency', () => {
  const listedNames = licenseNotices.map(({ name }) => name);
  const missingNames = Object.keys(packageJson.dependencies).filter(
    (name) => !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
