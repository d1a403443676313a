.icon {
  display: inline-flex;
  flex: none;
}

.ionicon {
  width: 100%;
  fill: currentcolor;
  stroke: currentcolor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 34px;
}
