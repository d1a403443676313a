import escapeHtml from 'escape-html';

const STYLE = `
  body { margin: 0; padding: 48px 24px; background: #F4F1EC; color: #201D1A; font: 17px system-ui }
  form { display: grid; gap: 16px; max-width: 340px; margin: auto }
  h1, p { margin: 0 } p, label { color: #57524B; font-size: 15px }
  input, button { box-sizing: border-box; width: 100%; padding: 14px; border: 1px solid #0002;
    border-radius: 14px; background: #FFF; font: inherit }
  button:first-of-type { background: #1D4E89; color: #FFF; font-weight: 600 }`;

const page = (body: string): string =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>Sign in</title>
  <meta name="viewport" content="width=device-width,initial-scale=1"><style>${STYLE}</style>${body}`;

export const signInPage = (provider: string): string =>
  page(`<form method="post">
    <h1>Stand-in for ${provider}</h1>
    <p>This page is part of the development set-up. It vouches for any address.</p>
    <label>Email <input name="email" type="email" value="${provider.toLowerCase()}@studio.example" required></label>
    <label>Name <input name="name" value="Noor Haddad"></label>
    <button>Continue</button>
    <button name="cancel" value="yes" formnovalidate>Cancel</button>
  </form>`);

/** How a provider answers with `response_mode=form_post`. */
export function formPostPage(action: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  return page(`<form method="post" action="${escapeHtml(action)}">${inputs.join('')}</form>
    <script>document.forms[0].submit()</script>`);
}
