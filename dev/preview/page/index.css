:root {
  --text: #f1f5f4;
  --muted: #a9c7c1;
  --accent: #7fd0c1;
  --outline: #3c5651;
  --ground: #0d1816;
  color-scheme: light dark;
  background: var(--ground);
}

body {
  display: flex;
  box-sizing: border-box;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 56px;
  margin: 0;
  padding: 12px;
  background: radial-gradient(circle at 35% 45%, #1b3a35, var(--ground) 70%);
  color: var(--text);
  font: 14px/20px Inter-Regular;
}

iframe {
  width: 390px;
  height: clamp(640px, 100vh - 44px, 844px);
  flex: none;
  border: 10px solid #050706;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #55625f,
    0 30px 80px #000a;
}

#panel {
  display: grid;
  width: 432px;
  gap: 20px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
  font: 26px/31px Fraunces-SemiBold;
}

.notice {
  margin: 0;
  padding: 10px 12px;
  border-radius: 10px;
  background: #33270e;
  color: #f5c56b;
}

strong,
legend,
.button {
  font: 14px/20px Inter-SemiBold;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
  color: var(--accent);
}

label {
  position: relative;
  font-size: 13px;
}

input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.scene {
  width: 80px;
  color: var(--muted);

  img {
    display: block;
    width: 100%;
    height: 80px;
    margin-bottom: 4px;
    border-radius: 6px;
    background: #0006;
    object-fit: cover;
  }

  &:has(:checked),
  &:hover {
    color: var(--text);
  }

  &:has(:checked) img {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }
}

.chip {
  padding: 5px 12px;
  border: 1px solid var(--outline);
  border-radius: 999px;

  &:hover {
    border-color: var(--accent);
  }

  &:has(:checked) {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--ground);
  }
}

.button {
  flex: 1;
  padding: 10px;
  border: 1px solid var(--accent);
  border-radius: 8px;
  color: var(--accent);
  text-align: center;
  text-decoration: none;

  &:hover {
    background: #7fd0c122;
  }
}

@media (width < 930px) {
  body {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
