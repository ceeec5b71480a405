@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../../src/assets/fonts/Comfortaa-Bold.ttf');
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
}

* {
  scrollbar-width: none;
}

/* The app draws its own focus border around a text field. */
input:focus {
  outline: none;
}
