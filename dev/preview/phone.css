@font-face {
  font-family: Inter-Regular;
  src: url('../../app/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../app/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../app/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../app/src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../app/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scroll bar beside its content and no ring around a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a field shrinks to the room that it is given. */
input {
  min-width: 0;
}

.system-notice::before {
  content: attr(data-text);
  position: fixed;
  inset: auto 8px 8px;
  z-index: 10000;
  max-height: 50vh;
  overflow: hidden;
  padding: 16px;
  border-radius: 12px;
  background: #202124;
  color: #fff;
  font: 13px/1.4 system-ui;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

input[type='date'] {
  padding: 14px;
  border: 1px solid #767676;
  border-radius: 12px;
  font: 16px Inter-Regular;
}
