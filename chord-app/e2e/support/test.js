import { expect, test as base } from '@playwright/test';

import { driveApp } from './app.js';

export { expect };

/** Gives each test an `app`, and fails it if the page throws or logs an error of its own. */
export const test = base.extend({
  language: ['en', { option: true }],
  app: async ({ page, language }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      const isRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequest) errors.push(message.text());
    });
    await run(driveApp(page, language));
    expect(errors).toEqual([]);
  },
});
