import { html, raw } from 'hono/html';

const STYLE = `
  :root { color-scheme: light dark; --text: #111827; --muted: #5f6673; --ground: #fff; --line: #8b919c; --fill: #a85a3a; --on-fill: #fff; --error: #b91c1c }
  @media (prefers-color-scheme: dark) {
    :root { --text: #f9fafb; --muted: #9ca3af; --ground: #111827; --line: #6b7280; --fill: #d4885f; --on-fill: #111827; --error: #f87171 }
  }
  * { box-sizing: border-box }
  body { max-width: 26rem; margin: 0 auto; padding: 1.5rem 1rem; font: 1rem/1.45 system-ui, sans-serif; color: var(--text); background: var(--ground) }
  h1, h2 { font-family: Georgia, serif; margin: 0 0 .25rem }
  h2 { font-size: 1.2rem; margin-top: 2rem }
  p { margin: 0 0 .75rem; color: var(--muted) }
  [role=alert] { margin: .75rem 0 0; color: var(--error); font-weight: 600 }
  input, button { display: block; width: 100%; min-height: 3rem; font: inherit }
  input { margin: .25rem 0 .75rem; padding: 0 .75rem; border: 1px solid var(--line); border-radius: 8px; color: inherit; background: none }
  button { border: 0; border-radius: 1.5rem; font-weight: 600; color: var(--on-fill); background: var(--fill); cursor: pointer }
`;

export const SIGN_IN_PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/** Both forms post to the page's own address, which holds the OAuth request. */
export const signInPage = (problem = '', typedSecret = ''): ReturnType<typeof html> =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Cloud sync</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <h1>Cloud sync</h1>
          <p>There are no accounts. Your devices share one synced library, and its secret is the only key.</p>
          ${problem && html`<p role="alert">${problem}</p>`}
          <form method="post">
            <h2>On your first device</h2>
            <p>The app will show the new library's secret.</p>
            <button name="action" value="create">Create a synced library</button>
          </form>
          <form method="post">
            <h2>On another device</h2>
            <p>Find the secret in Settings on a device that already syncs.</p>
            <label for="secret">Library secret</label>
            <input
              id="secret"
              name="secret"
              value="${typedSecret}"
              required
              autocomplete="off"
              autocapitalize="characters"
              autocorrect="off"
              spellcheck="false"
            />
            <button name="action" value="join">Join</button>
          </form>
        </main>
      </body>
    </html>`;
