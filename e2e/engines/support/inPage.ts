/** One step of a search. A name is a whole string, or the source of a regular expression. */
export interface Query {
  by: 'role' | 'label' | 'text';
  role?: string;
  name?: string | { pattern: string };
}

/** Runs in every page before its own scripts, beside Testing Library. It can import nothing. */
export function prepareForDriver() {
  const report = (fault) =>
    fetch(`/health?${new URLSearchParams({ fault })}`, { keepalive: true }).catch(() => null);
  const describe = (error) => `${error}\n${error?.stack ?? ''}`.slice(0, 1000);
  addEventListener('error', ({ error }) => error && report(describe(error)));
  addEventListener('unhandledrejection', ({ reason }) => report(describe(reason)));
  addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
    report(`Content Security Policy: ${violatedDirective} blocked ${blockedURI}`),
  );

  // WebKit freezes a page that is left, and a transaction that it had not committed blocks the next.
  const committed = new WeakSet();
  const [{ transaction }, { commit }] = [IDBDatabase.prototype, IDBTransaction.prototype];
  IDBTransaction.prototype.commit = function () {
    committed.add(this);
    commit.call(this);
  };
  IDBDatabase.prototype.transaction = function (...scope) {
    const begun = transaction.apply(this, scope);
    queueMicrotask(() => committed.has(begun) || report(`Not committed at once: ${this.name}`));
    return begun;
  };

  // No driver can answer the system's file picker, but each can fill in the input behind it.
  const { click } = HTMLInputElement.prototype;
  HTMLInputElement.prototype.click = function () {
    if (this.type === 'file') window.openPicker = this;
    else click.call(this);
  };

  function findInside(container: HTMLElement, { by, role, name }: Query): HTMLElement[] {
    const matcher = typeof name === 'object' ? new RegExp(name.pattern) : name;
    if (by === 'label') return TestingLibraryDom.queryAllByLabelText(container, matcher);
    if (by === 'text') return TestingLibraryDom.queryAllByText(container, matcher);
    return TestingLibraryDom.queryAllByRole(container, role, { name: matcher });
  }

  const isShown = (element: HTMLElement) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]');

  /** The last match, since whatever opens over a page comes after it. */
  window.findShown = (queries: string) =>
    JSON.parse(queries)
      .reduce((all, query) => all.flatMap((one) => findInside(one, query)), [document.body])
      .findLast(isShown) ?? null;
}
