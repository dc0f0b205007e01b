@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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

/* A phone draws no scrollbar gutter, and no focus ring. */
.phone * {
  scrollbar-width: none;
  outline: none;
}

/*
 * env(safe-area-inset-*) is 0 inside an iframe. react-native-safe-area-context reads
 * the insets from the padding of this probe element, so the frame sets them there.
 */
.phone.framed > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
