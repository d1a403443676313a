import { readdir, readFile, rm } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { Key } from 'selenium-webdriver';
import type { Query } from './inPage';

type Name = string | RegExp;

/** Each query looks inside what the one before it found. */
type Target = Query[];

const portable = (name?: Name) => (name instanceof RegExp ? { pattern: name.source } : name);

export const role = (role: string, name?: Name): Target => [
  { by: 'role', role, name: portable(name) },
];
export const button = (name: Name) => role('button', name);
export const heading = (name: Name) => role('heading', name);
export const field = (label: Name): Target => [{ by: 'label', name: portable(label) }];
export const text = (words: Name): Target => [{ by: 'text', name: portable(words) }];
export const inside = (...targets: Target[]): Target => targets.flat();

function eventually<Result>(title: string, attempt: () => Promise<Result>) {
  let result: Result;
  const untilPassed = () =>
    expect(async () => void (result = await attempt())).toPass({
      intervals: [50, 100, 200],
      timeout: 30_000,
    });
  return test.step(title, untilPassed).then(() => result);
}

/** Runs in the page. A press on something that is still sliding in would land beside it. */
async function isReadyForPress(element: HTMLElement) {
  element.scrollIntoView({ block: 'center', behavior: 'instant' });
  const place = () => JSON.stringify(element.getBoundingClientRect());
  const before = place();
  for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  return place() === before && !element.matches(':disabled, [aria-disabled=true]');
}

/** What a person does in a browser. Each method waits for its target, as Playwright's do. */
export class Browser {
  /** Selenium's, for whatever has no method here. */
  readonly driver;
  readonly #downloads: string;

  constructor({ driver, downloads }) {
    this.driver = driver;
    this.#downloads = downloads;
  }

  goto = (url: string): Promise<void> => this.driver.get(url);
  reload = (): Promise<void> => this.driver.navigate().refresh();
  back = (): Promise<void> => this.driver.navigate().back();
  path = (): Promise<string> => this.evaluate(() => location.pathname);
  evaluate = (script, ...args): Promise<any> => this.driver.executeScript(script, ...args);
  pressKey = (key: string): Promise<void> => this.driver.actions().sendKeys(Key[key]).perform();

  #find = (target: Target) => this.evaluate((all) => findShown(all), JSON.stringify(target));

  #with<Result>(target: Target, use: (element) => Promise<Result>) {
    const title = JSON.stringify(target);
    return eventually(title, async () => {
      const element = await this.#find(target);
      if (!element) throw new Error(`Nothing on the page matches ${title}`);
      return use(element);
    });
  }

  sees = (target: Target) => this.#with(target, async () => undefined);

  seesNo = (target: Target) =>
    eventually(`no ${JSON.stringify(target)}`, async () => {
      if (await this.#find(target)) throw new Error(`${JSON.stringify(target)} is still there`);
    });

  /** Runs `script` in the page, with the target's element first. */
  read = (target: Target, script, ...args) =>
    this.#with(target, (element) => this.evaluate(script, element, ...args));

  #whenStill<Result>(target: Target, use: (element) => Promise<Result>) {
    return this.#with(target, async (element) => {
      if (await this.evaluate(isReadyForPress, element)) return use(element);
      throw new Error(`${JSON.stringify(target)} is moving or disabled`);
    });
  }

  press = (target: Target) => this.#whenStill(target, (element) => element.click());

  type = (target: Target, words: string) =>
    this.#whenStill(target, (element) => element.sendKeys(words));

  /** Draws a line through these points, which are measured from the target's centre. */
  draw = (target: Target, [start, ...rest]: { x: number; y: number }[]) =>
    this.#whenStill(target, (origin) => {
      const pointer = this.driver
        .actions()
        .move({ origin, ...start })
        .press();
      for (const point of rest) pointer.move({ origin, duration: 0, ...point });
      return pointer.release().perform();
    });

  /** Presses a control that opens the system's picker, and picks these files. */
  async pick(control: Target, paths: string[]) {
    await this.evaluate(() => delete window.openPicker);
    await this.press(control);
    await eventually('pick files', async () =>
      (await this.evaluate(() => window.openPicker)).sendKeys(paths.join('\n')),
    );
  }

  /** What pasting gives. */
  async clipboard(type = 'text/plain'): Promise<string> {
    const area = await this.evaluate((type) => {
      // A dialog keeps the focus to itself.
      const top = [...document.querySelectorAll('body, dialog[open], [role=dialog]')].at(-1);
      const area = top.appendChild(document.createElement('textarea'));
      area.onpaste = ({ clipboardData }) => void (area.title = clipboardData.getData(type));
      return area;
    }, type);
    await area.sendKeys(Key.chord(Key.CONTROL, 'v'));
    return this.evaluate((area) => (area.remove(), area.title), area);
  }

  downloadNames = () => readdir(this.#downloads);

  async deleteDownloads() {
    for (const name of await this.downloadNames())
      await rm(`${this.#downloads}/${name}`, { force: true });
  }

  /** A download has its name before it is whole, so this waits until `check` passes. */
  downloaded = (name: string, check: (bytes: Buffer) => unknown) =>
    eventually(`download ${name}`, async () => check(await readFile(`${this.#downloads}/${name}`)));
}
