#preview,
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
#phone {
  overflow: clip;
  isolation: isolate;
}
#phone * {
  scrollbar-width: none;
}
#preview {
  color-scheme: light dark;
}

#dev-panel {
  box-sizing: border-box;
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#fff, #2e3131);
  color: light-dark(#191c1c, #e1e3e2);
  font:
    13px/1.5 system-ui,
    sans-serif;
  accent-color: #296c24;
}
#dev-panel summary {
  font-size: 18px;
  font-weight: 700;
  cursor: pointer;
}
#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 16px 0 0;
  padding: 6px 0 0;
  border: 0;
}
#dev-panel legend {
  padding: 0;
  font-weight: 700;
}
#dev-panel :is(button, label) {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#f0f1f0, #454747);
  cursor: pointer;
}
#dev-panel :is(button, label):hover {
  background: light-dark(#e8f5e2, #003a03);
}
#dev-panel button:is(:disabled, :active) {
  opacity: 0.5;
}

@media (min-width: 820px) {
  #preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 12px;
    background: light-dark(#dde2dd, #0e1010);
  }
  #phone {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid light-dark(#191c1c, #454747);
    border-radius: 40px;
  }
  #dev-panel {
    width: 380px;
    max-height: 100%;
  }
}

@media (max-width: 819.98px) {
  #dev-panel {
    position: fixed;
    inset: 4px 4px auto auto;
    max-width: calc(100vw - 8px);
    max-height: 55vh;
    padding: 8px 16px;
    box-shadow: 0 4px 24px #0006;
  }
  [data-panel-requested='false'] #dev-panel {
    display: none;
  }
}
