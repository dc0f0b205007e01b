.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 380px;
  max-height: calc(100% - 48px);
  padding-block: 24px;
  overflow-y: auto;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  section {
    padding: 12px 16px;
    border-radius: 18px;
    background: var(--card);
  }

  h1 {
    margin: 0;
    font-size: 20px;
  }

  h2 {
    margin: 0 0 2px;
    color: var(--accent);
    font-size: 13px;
    font-weight: 600;
  }

  summary {
    cursor: pointer;
  }

  details div {
    margin-top: 6px;
  }

  p,
  summary {
    margin: 2px 0 0;
    color: var(--text-muted);
    font-size: 12px;
  }

  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    flex-shrink: 0;
    height: 30px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 10px;
    color: inherit;
    background: var(--card);
    font: inherit;
  }

  select {
    width: 170px;
  }

  input[type='text'] {
    flex: 1;
  }

  button {
    min-width: 66px;
    border: 0;
    color: var(--accent);
    background: var(--tint);
    font-weight: 500;
    cursor: pointer;
  }

  button:active,
  button:disabled {
    opacity: 0.6;
  }

  button[aria-pressed='true'] {
    color: var(--card);
    background: var(--accent);
  }

  [role='switch'] {
    appearance: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, white 8px, transparent 9px) left / 22px
      no-repeat light-dark(#b9b9cc, #55557a);
    cursor: pointer;
    transition: background 150ms;
  }

  [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
  }

  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 34px;
  }

  .tabs {
    display: grid;
    grid-auto-flow: column;
    gap: 8px;
  }

  .login {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 8px;
    padding: 2px 0;
  }

  code {
    font: inherit;
    font-weight: 500;
    user-select: all;
  }
}
