import { addMember } from './support/accounts';
import { expect, getVisibleText, test } from './support/fixtures';

const FORBIDDEN_PATHS = {
  field: ['clients/edit', 'quote', 'finance', 'reports', 'export'],
  commercial: ['finance/entry', 'users', 'company', 'portals', 'import/clients'],
};

for (const role of ['field', 'commercial'] as const) {
  test(`a link to a screen that the ${role} role may not use says so`, async ({
    admin,
    openDevice,
  }) => {
    const page = await openDevice(await addMember(admin, role));

    for (const path of FORBIDDEN_PATHS[role]) {
      await page.goto(path);
      await expect(getVisibleText(page, 'Your role can’t open this'), path).toBeVisible();
    }
  });
}
