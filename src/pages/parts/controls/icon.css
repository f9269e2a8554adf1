.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  pointer-events: none;
}

.icon > .ionicon {
  display: block;
  width: 100%;
  height: 100%;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}
