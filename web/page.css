@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

html {
  color-scheme: light dark;
  background: #59635c;
}
html,
body,
#root,
.map {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}
.marker > div {
  width: max-content;
  transform: translate(-50%, -50%);
}
* {
  scrollbar-width: none;
}
/* As on a phone, a hidden tab is not drawn. */
[style*='z-index: -1'] {
  content-visibility: hidden;
}
