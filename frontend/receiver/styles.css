/* Sizes follow the screen's height, and text stays inside the 5% margin that some TVs crop. */

@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
  font-display: swap;
}

:root {
  --surface: #ffffff;
  --accent: #2563eb;
  --accent-tint: #dbeafe;
  --text: #0f172a;
  --secondary-text: #475569;
  --overlay: rgba(15, 23, 42, 0.78);
  font:
    2.7vmin/1.4 Inter,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--accent-tint);
  color: var(--text);
}

canvas {
  position: fixed;
  width: 100%;
  height: 100%;
}

.pairing {
  position: fixed;
  top: 50%;
  left: 50%;
  width: 34rem;
  padding: 2.4rem 2.8rem;
  transform: translate(-50%, -50%);
  border-radius: 1.4rem;
  background: var(--surface);
  box-shadow: 0 1rem 4rem rgba(15, 23, 42, 0.2);
}

.brand {
  color: var(--accent);
  font-weight: 700;
}

h1 {
  margin: 0.3rem 0 1rem;
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

ol {
  padding-left: 1.4rem;
  color: var(--secondary-text);
  line-height: 1.7;
}

.code {
  height: 6.4rem;
  margin: 1.4rem 0 0.8rem;
  border-radius: 1rem;
  background: var(--accent-tint);
  font-size: 3.8rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
  line-height: 6.4rem;
  text-align: center;
}

.note {
  color: var(--secondary-text);
  font-size: 0.8rem;
  text-align: center;
}

.caption,
.notice {
  position: fixed;
  padding: 0.7rem 1.2rem;
  border-radius: 0.9rem;
  background: var(--overlay);
  color: var(--surface);
}

.caption {
  bottom: 5%;
  left: 5%;
  max-width: 50%;
}

h2 {
  font-size: 1.2rem;
}

.notice {
  top: 5%;
  left: 50%;
  transform: translateX(-50%);
  text-align: center;
}

.notice:empty,
[data-screen='pairing'] .caption,
[data-screen='casting'] .pairing,
[data-screen='unsupported'] .pairing,
[data-screen='unsupported'] .caption {
  display: none;
}
