:root {
  --inset-top: 47px;
  --inset-bottom: 30px;
}

@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A desktop browser reports no insets. This sets them on the element that the app measures. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}
.status-bar {
  top: 0;
  right: 24px;
  color: #fff;
  font: 16px / var(--inset-top) MaterialDesignIcons;
}
/* The signal and battery glyphs. */
.status-bar::after {
  content: '\F04A2\00A0\F0081';
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8892a0;
}
