import {expect, type Page, test as baseTest} from '@playwright/test';

/** Fails a test that logs a console error or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({page, context, baseURL}, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error =>
      errorMessages.push(`Uncaught error: ${error.message}`),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(`Console error: ${message.text()}`);
      }
    });
    await context.route(
      url => url.origin !== new URL(baseURL).origin,
      route => {
        errorMessages.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export async function openScenario(page: Page, scenario: string) {
  await page.goto(`/?scenario=${scenario}&today=2027-03-15`);
}
