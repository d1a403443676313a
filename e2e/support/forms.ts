import type { Endpoint } from '@glassine/core/api/contracts/endpoint';
import { expect, type FrameLocator, type Page, type Route } from '@playwright/test';
import { BAD_GATEWAY, UNAVAILABLE } from './failures';
import { button } from './library';

export interface Form<Studio> {
  name: string;
  /** Whose browser it is in. */
  by: 'owner' | 'newcomer' | 'client';
  /** Opens the form and fills in all but `field`. Left out when the row before leads to it. */
  open?(page: Page, studio: Studio): Promise<unknown>;
  /** The frame that it is in. */
  within?(page: Page): FrameLocator;
  /** A field's label, what is typed first, and what it is corrected to after the lost reply. */
  field?: [label: string, first: string, last?: string];
  /** An emailed code, whose last digit is the first press. */
  code?(studio: Studio): string;
  /** Any other change after the lost reply. */
  edit?(page: Page): Promise<unknown>;
  /** The name of its button. */
  press: string | RegExp;
  /** For a button that is behind a question, in a form that closes at once, or that gives way to another once the reply is lost. */
  beforeEachPress?(page: Page): Promise<unknown>;
  lastPress?: string;
  /** The call that makes the thing. A form that sends nothing gets only the double press. */
  call?: Endpoint;
  /** It is pressed once, and tries again by itself. Only the outbox says why at the first failure. */
  sentBy?: 'outbox' | 'upload queue';
  /** Its page learns by itself that the call whose reply was lost had arrived. */
  findsOut?: boolean;
  /** Checks that there is one, that it has what was last entered, and that its link works. */
  expectOne(page: Page, studio: Studio): Promise<unknown>;
}

export const textbox = (page: Pick<Page, 'getByRole'>, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Moves within the app as Back and Forward do, which saves loading it again. */
export const goTo = (page: Page, path: string) =>
  page.evaluate((to) => {
    history.pushState({}, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** Answers the call with a 502, then lets it arrive and loses the reply. Gives the faults still to come. */
async function spoil(page: Page, { method, path }: Endpoint) {
  const faults = [
    (route: Route) => route.fulfill(BAD_GATEWAY),
    (route: Route) => route.fetch().then(() => route.abort()),
  ];
  await page.route(new RegExp(`//[^/]+${path.replace(/:\w+/g, '[^/]+')}$`), (route) => {
    const fault = route.request().method() === method && faults.shift();
    return fault ? fault(route) : route.fallback();
  });
  return faults;
}

/** A 502, a lost reply, an edit and a last try. Every press is a double click. */
export async function putThroughFaults<Studio>(page: Page, form: Form<Studio>, studio: Studio) {
  const [label, first = '', last = first] = form.field ?? [];
  const within = form.within?.(page) ?? page;
  const unavailable = page.getByText(UNAVAILABLE).filter({ visible: true });
  const unanswered = page
    .getByText(/The server isn’t answering|You're offline/)
    .filter({ visible: true });

  async function press(name = form.press) {
    if (name === form.press) await form.beforeEachPress?.(page);
    await button(within, name).last().dblclick();
  }

  await form.open?.(page, studio);
  if (label) await textbox(within, label).fill(first);
  if (!form.call) return press().then(() => form.expectOne(page, studio));
  const faults = await spoil(page, form.call);
  await expect(unavailable.or(unanswered)).toHaveCount(0);

  await (form.code ? page.getByLabel('6-digit code').fill(form.code(studio)) : press());
  if (form.sentBy !== 'upload queue') await expect(unavailable.first()).toBeVisible();
  if (!form.sentBy) {
    if (label) await expect(textbox(within, label)).toHaveValue(first);
    await press();
  }
  if (!form.sentBy && !form.findsOut) {
    await expect(unanswered.first()).toBeVisible();
    await form.edit?.(page);
    if (label) await textbox(within, label).fill(last);
    await press(form.lastPress);
  }
  await expect.poll(() => faults.length).toBe(0);
  await form.expectOne(page, studio);
  await page.unrouteAll();
}
