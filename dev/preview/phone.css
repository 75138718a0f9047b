body {
  margin: 0;
  background: #d9dbe6;
  color: #14172b;
  font-family: Inter-Regular, sans-serif;
}
#root {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}
.phone {
  position: sticky;
  top: 16px;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  border-radius: 24px;
}
.phone * {
  scrollbar-width: none;
}
.phone :focus {
  outline: none;
}
.app-area,
.companion,
.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* react-native-web marks each text element with `dir`; zoom imitates Android's font scale. */
.companion [dir]:not([dir] *) {
  zoom: var(--font-scale);
}
/* It ignores maxFontSizeMultiplier and allowFontScaling, so the app's limits are repeated here. */
.companion [role='tab'] [dir]:not([dir] *) {
  zoom: min(var(--font-scale), 1.3);
}
.companion [role='img'] [dir]:not([dir] *) {
  zoom: 1;
}
/* Keys do not scale, and neither does a fitted row on a narrow phone. */
.keyboard-window
  [dir]:not([dir] *, [data-testid='key-grid'] *, [data-testid='fitted-row'] *) {
  zoom: min(var(--font-scale), 1.3);
}

/* Edge to edge, the tab bar extends under the navigation bar. */
.phone:has(.companion [role='tablist']:not([aria-hidden='true'] *))
  .navigation-bar {
  background: var(--tab-bar-color);
}
.keyboard-window {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}
.keyboard-window [data-testid='key-grid'] {
  touch-action: none;
}
.hidden-window {
  position: absolute;
  inset: auto 0 0;
  visibility: hidden;
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.messages ul {
  margin: 0;
  padding: 0 10px;
}
.messages li {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 8px;
}
.messages .sent {
  justify-content: flex-end;
}
.bubble {
  max-width: 75%;
  padding: 9px 13px;
  border-radius: 18px;
  background: #e7e8ee;
  font-size: 15px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.sent .bubble {
  background: #2f62f0;
  color: #fff;
}
.bubble img {
  width: 120px;
  border-radius: 8px;
}
.chat button {
  display: flex;
  padding: 8px;
  border: 0;
  background: none;
  cursor: pointer;
}
.composer {
  display: flex;
  align-items: center;
  padding: 8px 4px 8px 10px;
}
.composer textarea,
.fields input {
  padding: 10px 16px;
  border: 1px solid #d3d6df;
  border-radius: 22px;
  background: #fff;
  font: 15px/22px Inter-Regular, sans-serif;
}
.composer textarea {
  flex: 1;
  min-width: 0;
  max-height: 88px;
  resize: none;
  field-sizing: content;
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 0 10px 10px;
  overflow-y: auto;
}
.fields label {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  font-size: 12px;
}

.system-overlay {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: grid;
  align-items: center;
  padding: 32px;
  background: #0009;
}
.system-overlay [role='dialog'] {
  display: flex;
  flex-direction: column;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
}
.system-overlay h2 {
  margin: 0 0 8px;
  font-size: 20px;
}
.system-overlay label,
.system-overlay button {
  display: flex;
  justify-content: space-between;
  padding: 14px 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

/* A React Native view does not shrink unless asked to; a DOM svg does. */
.phone svg {
  flex-shrink: 0;
}
