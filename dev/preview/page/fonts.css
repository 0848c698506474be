@font-face {
  font-family: Fraunces-SemiBold;
  src: url(/fonts/Fraunces-SemiBold.ttf);
}

@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/Inter-Regular.ttf);
}

@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/Inter-SemiBold.ttf);
}
