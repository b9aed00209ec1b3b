import { LOGIN_PATTERN, TEST_LOGINS } from './logins';

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --card: #eee; --text: #1d1d1d; --muted: #555; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #1d1d1d; --card: #2e2e2e; --text: #fff; --muted: #aaa; }
  }
  * { box-sizing: border-box; }
  body {
    max-width: 420px; margin: 0 auto; padding: 32px 16px;
    background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif;
  }
  h1 { margin: 0; font-size: 24px; }
  p { margin: 4px 0 20px; color: var(--muted); }
  button, input { min-height: 48px; border: 0; border-radius: 12px; color: inherit; font: inherit; }
  button { cursor: pointer; }
  button:active { opacity: 0.7; }
  .login {
    display: block; width: 100%; margin-bottom: 8px; padding: 10px 16px;
    background: var(--card); text-align: left;
  }
  .login span { display: block; color: var(--muted); font-size: 14px; }
  label { display: block; margin: 20px 0 4px; color: var(--muted); font-size: 14px; }
  .row { display: flex; gap: 8px; }
  .row input { flex: 1; min-width: 0; padding: 0 16px; border: 1px solid var(--muted); background: none; }
  .row button { padding: 0 20px; background: var(--text); color: var(--page); font-weight: 600; }
`;

const LOGIN_BUTTONS = TEST_LOGINS.map(
  ({ login, role }) => `
    <button class="login" name="login" value="${login}" aria-label="${login}">
      <strong>${login}</strong><span>${role}</span>
    </button>`,
).join('');

export const LOGIN_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Tallyhoop test logins</title>
  <style>${STYLE}</style>
  <h1>Choose a test login</h1>
  <p>For development only. Each login's address is at example.com.</p>
  <form method="post">${LOGIN_BUTTONS}</form>
  <form method="post">
    <label for="login">Other login</label>
    <div class="row">
      <input id="login" name="login" pattern="${LOGIN_PATTERN}" autocapitalize="none" required
        title="Letters, digits, hyphens and underscores" />
      <button>Sign in</button>
    </div>
  </form>
</html>`;
