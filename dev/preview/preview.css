/* A phone draws no scroll bars and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 9%;
  color: #fff;
  font:
    600 15px 'Segoe UI',
    sans-serif;
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 20px;
  height: 8px;
  padding: 1.5px;
  border: 1px solid #fff;
  border-radius: 4px;
  background: #fff content-box;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}
