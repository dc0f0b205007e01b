.desktop {
  --background: light-dark(#dedde9, #0b0b1c);
  --card: light-dark(#ffffff, #23233f);
  --text: light-dark(#2c2c47, #ffffff);
  --text-muted: light-dark(#62627c, #b0b3c7);
  --border: light-dark(#e6e6f0, #32324f);
  --accent: light-dark(#2468c4, #7db3f5);
  --tint: light-dark(#eaf1fd, #1f3358);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 0;
  color-scheme: light dark;
  color: var(--text);
  background: var(--background);
  font:
    14px/20px Roboto,
    sans-serif;
}

.frame {
  position: relative;
  width: 390px;
  height: 844px;
  border: 12px solid #16151f;
  border-radius: 62px;
  background: #16151f;
  box-shadow:
    0 0 0 2px #4a4960,
    0 24px 56px rgb(20 16 60 / 30%);
  transform-origin: top left;
}

.frame[data-highlighted='true'] {
  outline: 3px solid var(--accent);
  outline-offset: 5px;
}

.frame iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 50px;
}

.frame > div {
  position: absolute;
  pointer-events: none;
}

/* The blend mode keeps both readable on any screen. */
.status-bar,
.home-indicator {
  mix-blend-mode: difference;
}

.status-bar {
  inset: 16px 30px auto 48px;
  display: flex;
  justify-content: space-between;
  color: white;
  font-size: 16px;
  font-weight: 600;
}

.status-bar span {
  display: flex;
  align-items: center;
  gap: 5px;
}

.camera-cutout {
  inset: 11px 140px auto;
  height: 30px;
  border-radius: 15px;
  background: black;
}

.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
