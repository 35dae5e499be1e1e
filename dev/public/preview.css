/* A phone draws no focus outline around a text field, and no permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.video-surface {
  position: absolute;
  width: 100%;
  height: 100%;
}

.tool {
  background: #26242b;
  color: #eceaf0;
  color-scheme: dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

.tool h1,
.tool h2 {
  margin: 14px 0 6px;
  font-size: 14px;
  overflow-wrap: anywhere;
}

.tool button {
  margin: 0 4px 4px 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 6px;
  background: #45424d;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.tool button[aria-pressed="true"] {
  background: #3574e0;
}

.tool label {
  display: block;
}

.tool img {
  width: 44px;
  height: 44px;
  margin: 1px;
  object-fit: cover;
  vertical-align: top;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: safe center;
  gap: 20px;
  padding: 16px;
  overflow: auto;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #000;
  border-radius: 44px;
}

.workbench aside {
  flex: 0 0 240px;
}

.system-prompt {
  position: fixed;
  inset: auto 0 0;
  padding: 4px 16px 40px;
}

.system-prompt .options {
  max-height: 60vh;
  margin-bottom: 12px;
  overflow: auto;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
