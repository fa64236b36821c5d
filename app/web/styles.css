/* The family names are those of the font files in the Android assets. */
@font-face {
  font-family: "Montserrat-Medium";
  font-display: swap;
  src: url("@fontsource/montserrat/files/montserrat-latin-500-normal.woff2");
}

@font-face {
  font-family: "Montserrat-SemiBold";
  font-display: swap;
  src: url("@fontsource/montserrat/files/montserrat-latin-600-normal.woff2");
}

@font-face {
  font-family: "Montserrat-Bold";
  font-display: swap;
  src: url("@fontsource/montserrat/files/montserrat-latin-700-normal.woff2");
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

/* The splash, while the script downloads. */
#root:empty {
  background: url("./favicon.svg") center / 72px no-repeat;
}

/* Without it, a failed download would leave only the logo. */
#root:empty::after {
  content: "Está demorando? Confira a conexão e recarregue a página.";
  max-width: 260px;
  margin: calc(50vh + 60px) auto 0;
  font: 15px/1.4 sans-serif;
  color: #5f6070;
  text-align: center;
  animation: fade-in 0.3s 20s backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* A focused field shows a dark border instead. */
input,
textarea {
  outline: none;
}

/* A note grows with its text, as on Android. */
textarea {
  field-sizing: content;
}

/* FlashList mounts every row of a screen that has `display: none`. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
