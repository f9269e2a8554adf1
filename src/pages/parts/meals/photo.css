.thumbnail,
.photo {
  display: grid;
  grid-template: 100% / 100%;
  flex: none;
  border-radius: var(--control-radius);
  background: var(--accent-wash);
  overflow: hidden;
}

.thumbnail {
  width: 56px;
  height: 56px;
}

.photo {
  position: relative;
  height: 220px;
}

:is(.thumbnail, .photo) img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo img {
  object-fit: contain;
}

.photo .icon-button {
  position: absolute;
  top: 6px;
  right: 6px;
  background: var(--group);
  outline-offset: -2px;
}

.photo-absent {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  padding: 12px;
  color: var(--soft-ink);
  font-size: 24px;
  text-align: center;
}

.thumbnail .detail {
  display: none;
}

.beside-thumbnail {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 10px;
}

.beside-thumbnail > .thumbnail {
  margin-block: 4px;
}

.beside-thumbnail > :last-child {
  flex: 1 1 7rem;
  min-width: 0;
}

/* A bright plate should not glare in a dark room. */
:root:not([data-theme="light"]) :is(.thumbnail, .photo) img {
  filter: brightness(0.85);
}
