import { test as base, expect } from '@playwright/test';

import { Phone } from '../support/phone';

/** Any error in the page fails the test. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },
});

export { expect };
