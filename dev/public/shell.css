html,
body,
#root,
.shell {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
.shell {
  display: flex;
}
.shell main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.shell aside {
  display: none;
}
.shell aside,
.shell-status,
.system-dialog,
.notification-tray button {
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.shell-status {
  margin: auto;
  padding: 24px;
}

@media (min-width: 780px) {
  .with-panel {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dfe3ea;
  }
  .with-panel main {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 24px;
    box-shadow: 0 8px 32px #0b1a3a44;
  }
  .with-panel aside {
    display: block;
    width: 320px;
    height: min(844px, 100% - 32px);
    overflow-y: auto;
  }
}

.shell aside h2,
.system-dialog h2 {
  margin: 16px 0 6px;
  font-size: 15px;
}
.shell aside label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 6px;
}
.shell aside button,
.system-dialog button {
  margin: 0 6px 6px 0;
  padding: 6px 10px;
}
.system-dialog {
  width: 280px;
  padding-top: 0;
  border: 0;
  border-radius: 12px;
}
.system-dialog pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.notification-tray {
  position: fixed;
  top: 4px;
  left: 50%;
  translate: -50%;
}
.notification-tray button {
  width: 220px;
  padding: 6px 12px;
  border: 0;
  border-radius: 12px;
  text-align: left;
  white-space: pre-line;
  box-shadow: 0 2px 12px #0006;
}
.date-time-input {
  position: relative;
}
.date-time-input input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
