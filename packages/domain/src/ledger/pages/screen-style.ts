import { css } from './markup';

/** The app's colours, on the phone's own fonts. */
export const SCREEN_STYLE = css`
  :root {
    color-scheme: light dark;
    --page: #f1f5f9;
    --card: #fff;
    --line: #e2e8f0;
    --ink: #0f172a;
    --quiet: #475569;
    --primary: #0369a1;
    --toward: #15803d;
    --away: #b91c1c;
    --waiting: #92400e;
    --waiting-tint: #fef3c7;
    --gradient: #0369a1, #4f46e5;
  }
  @media screen and (prefers-color-scheme: dark) {
    :root {
      --page: #0f172a;
      --card: #1e293b;
      --line: #334155;
      --ink: #f1f5f9;
      --quiet: #94a3b8;
      --primary: #38bdf8;
      --toward: #4ade80;
      --away: #fca5a5;
      --waiting: #fbbf24;
      --waiting-tint: #3d2c08;
      --gradient: #075985, #3730a3;
    }
  }
  * {
    margin: 0;
    padding: 0;
  }
  body {
    max-width: 36rem;
    margin: auto;
    background: var(--page);
    color: var(--ink);
    font:
      1rem/1.5 Inter,
      system-ui,
      'Noto Sans Bengali',
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    padding: 1.25rem 1rem;
    border-radius: 0 0 1.5rem 1.5rem;
    background: linear-gradient(135deg, var(--gradient));
    color: #fff;
  }
  h1 {
    font-size: 1.25rem;
  }
  address {
    margin-bottom: 0.5rem;
    font-size: 0.875rem;
    font-style: normal;
  }
  .sum {
    font-weight: 700;
  }
  .headline {
    margin-top: 1rem;
  }
  .headline b {
    display: block;
    font-size: 1.75rem;
  }
  main > *,
  footer {
    margin: 0.75rem 1rem;
  }
  .card {
    overflow: hidden;
    border-radius: 1rem;
    background: var(--card);
  }
  li,
  p.card {
    padding: 0.625rem 0.875rem;
  }
  li {
    display: flex;
    justify-content: space-between;
    break-inside: avoid;
  }
  li + li {
    border-top: 1px solid var(--line);
  }
  li > p:first-child {
    flex: 1;
    min-width: 0;
  }
  .figure {
    min-width: min-content;
    max-width: 52%;
    padding-left: 0.75rem;
    text-align: right;
  }
  small,
  footer {
    display: block;
    color: var(--quiet);
    font-size: 0.8125rem;
  }
  footer {
    text-align: center;
  }
  .toward {
    color: var(--toward);
  }
  .away {
    color: var(--away);
  }
  .warning {
    background: var(--waiting-tint);
    color: var(--waiting);
    font-weight: 600;
  }
  nav {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
  }
  nav small {
    grid-column: 2;
  }
  a {
    padding: 0.625rem 0;
    color: var(--primary);
    font-weight: 600;
  }
  a[rel='next'] {
    text-align: right;
  }
  @media print {
    :root {
      color-scheme: light;
    }
    body,
    header {
      max-width: none;
      background: none;
      color: #000;
    }
    a {
      display: none;
    }
  }
`;
