html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #1c4a44;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#app {
  display: flex;
  flex-direction: column;
}

.building {
  margin: auto;
  color: #a9c7c1;
  font: 14px/20px Inter-Regular;
  text-align: center;
}

.fill {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

/* A desktop browser has no insets, so whatever measures them is given a phone's. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 26px auto 36px;
  display: flex;
  height: 50px;
  align-items: center;
  justify-content: space-between;
  color: white;
  font: 15px Inter-SemiBold;
}

.home-bar {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #9ba8a4;
}
