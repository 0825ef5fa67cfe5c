@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../src/assets/fonts/inter_regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../src/assets/fonts/inter_medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../src/assets/fonts/inter_semibold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../src/assets/fonts/inter_bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has neither scroll bars that take up width nor focus rings on inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a desktop the body is the phone. Containment confines modals to it. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #d9d9e4;
  }

  body {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 32px;
    box-shadow: 0 16px 48px rgb(12 11 32 / 25%);
    contain: paint;
  }
}
