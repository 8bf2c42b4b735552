// A string, because the server leaves CSS files out of the optimised bundle that benchmarks use.
export const PREVIEW_STYLES = `
body {
  --frame-width: min(390px, 100vw);
  --frame-height: min(844px, 100vh);
  background: #8d8a82;
}

/* A window too narrow for the panel gives the whole viewport to the app. */
body:has(.is-full-window) {
  --frame-width: 100vw;
  --frame-height: 100vh;
}

/* React Native Web puts a dialog in a child of body, which is laid over the frame. */
.frame,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  top: calc((100vh - var(--frame-height)) / 2);
  left: min(48px, (100vw - var(--frame-width)) / 2);
  width: var(--frame-width);
  height: var(--frame-height);
  overflow: hidden;
  border-radius: min(36px, 100vw - var(--frame-width));
  transform: translateZ(0);
}

.frame {
  display: flex;
  box-sizing: border-box;
  /* The status bar. */
  padding-top: min(44px, 5vh);
}

.panel {
  position: fixed;
  top: 0;
  left: calc(var(--frame-width) + 80px);
  box-sizing: border-box;
  width: 400px;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
  font:
    14px system-ui,
    sans-serif;
  color: #26231d;
}

.panel fieldset,
.notice {
  display: grid;
  gap: 7px;
  margin: 0 0 12px;
  padding: 12px 14px;
  border: 0;
  border-radius: 12px;
  background: #fbf8f1;
}

.notice {
  margin: auto 16px;
  font:
    17px system-ui,
    sans-serif;
}

.panel legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

.panel label,
.panel .links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel p {
  margin: 0;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows of height 0. */
.frame [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab takes no keyboard focus, as in the native tab bar. */
.frame [aria-hidden="true"]:has(input, [tabindex="0"]) {
  visibility: hidden;
}
`;
