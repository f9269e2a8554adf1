/* The answers are steps of one scale, which only a single column shows. */
.scale .choices ion-radio {
  flex-basis: 100%;
}
