#panel {
  --border: light-dark(#d9dde8, #36393f);
  --muted: light-dark(#566070, #9da5b0);
  color: CanvasText;
  accent-color: light-dark(#0051ae, #62a8e5);
  font:
    13px/1.4 system-ui,
    sans-serif;

  aside {
    max-width: 680px;
  }

  h1 {
    margin: 0;
    font-size: 18px;
  }

  h2 {
    margin: 0;
    color: var(--muted);
    font-size: 11px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: var(--muted);
    overflow-wrap: anywhere;
  }

  .sections {
    margin-top: 16px;
    columns: 280px;
    gap: 12px;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: 12px;
    break-inside: avoid;
  }

  form {
    display: contents;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  article {
    display: grid;
    justify-items: start;
    gap: 2px;
    padding-top: 8px;
    border-top: 1px solid var(--border);
  }

  button,
  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    padding: 5px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: light-dark(#f1f4fa, #24262a);
    color: inherit;
    font: inherit;
  }

  select,
  input:not([type='checkbox']) {
    width: 65%;
  }

  button {
    cursor: pointer;

    &:hover {
      border-color: var(--muted);
    }
  }
}
