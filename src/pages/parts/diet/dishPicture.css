.dish-picture {
  flex: none;
  width: 52px;
  height: 52px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.dish-picture .ware {
  fill: var(--group);
}

.dish-picture .leaf {
  fill: var(--leaf);
}

.dish-picture .crust {
  fill: var(--crust);
}

.dish-picture .ripe {
  fill: var(--ripe);
}

@container (width < 19rem) {
  .row .dish-picture {
    width: 36px;
    height: 36px;
  }
}

@container (max-width: 14rem) {
  .dish-picture {
    display: none;
  }
}
