/*
 * The body is the phone's screen, and the panel lies outside its box. Layout containment keeps the
 * app's modals, which are fixed children of the body, off the panel.
 */
html:has(#dev-panel) {
  --strip-height: 28px;
  --panel-height: var(--strip-height);
  background: #232838;
}

html:has(#dev-panel .sections) {
  --panel-height: 38vh;
}

body:has(> #dev-panel) {
  position: fixed;
  inset: var(--panel-height) 0 0;
  height: auto;
  overflow: visible;
  contain: layout;
}

#dev-panel {
  position: absolute;
  inset: auto 0 100%;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  height: var(--panel-height);
  background: #232838;
  color: #f1f5f9;
  color-scheme: dark;
  accent-color: #a5b4fc;
  font:
    13px/18px Inter_400Regular,
    system-ui,
    sans-serif;
}

@media (min-width: 820px) {
  body:has(> #dev-panel) {
    inset: 0 auto 0 calc(50% - 390px);
    width: 390px;
  }

  #dev-panel {
    inset: 0 auto 0 calc(100% + 20px);
    width: 380px;
    height: auto;
    padding-top: 12px;
  }
}

#dev-panel .sections {
  padding: 0 12px 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

#dev-panel details {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #2e3448;
}

#dev-panel summary {
  color: #c7d2fe;
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
  cursor: pointer;
}

#dev-panel details > :not(summary) {
  margin: 8px 0 0;
}

#dev-panel .row {
  display: flex;
  align-items: center;
  gap: 6px;
}

#dev-panel .row > :first-child {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

#dev-panel small {
  display: block;
  color: #b4bfd0;
  font-size: 12px;
}

#dev-panel code {
  font-size: 18px;
  user-select: all;
}

#dev-panel .notice {
  color: #fcd34d;
}

#dev-panel button,
#dev-panel input:not([type]) {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: #454d69;
  color: inherit;
  font: inherit;
}

#dev-panel input:not([type]) {
  background: #232838;
}

#dev-panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

#dev-panel button:enabled {
  cursor: pointer;
}

#dev-panel button:disabled {
  opacity: 0.5;
}

#dev-panel button:active,
#dev-panel button[aria-pressed='true'] {
  background: #4f46e5;
}

#dev-panel button.toggle {
  min-height: var(--strip-height);
  padding: 0 12px;
  background: none;
  text-align: left;
}

#dev-panel .toggle::before {
  content: '▸ ' / '';
}

#dev-panel .toggle[aria-expanded='true']::before {
  content: '▾ ' / '';
}
