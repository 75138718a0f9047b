.controls {
  width: 460px;
  font-size: 14px;
  line-height: 20px;
}
.controls h1 {
  margin: 0;
  font: 22px/32px Inter-Bold, sans-serif;
}
.controls ol {
  margin: 4px 0 12px;
  padding-left: 20px;
  list-style: decimal;
}
.controls section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
  margin-bottom: 8px;
  padding: 10px 14px 12px;
  border-radius: 14px;
  background: #fff;
}
.controls h2 {
  width: 100%;
  margin: 0;
  color: #555b75;
  font: 12px/18px Inter-SemiBold, sans-serif;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.controls button,
.controls select {
  padding: 5px 12px;
  border: 0;
  border-radius: 16px;
  background: #e0e4ee;
  font: inherit;
  cursor: pointer;
}
.controls button[aria-pressed='true'] {
  background: #0a6b5b;
  color: #fff;
}
.controls label {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: 6px;
}
.controls p,
.controls pre {
  width: 100%;
  margin: 0;
  font: inherit;
  white-space: pre-wrap;
}
