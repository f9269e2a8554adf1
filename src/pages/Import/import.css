/* A table keeps its columns, so it scrolls sideways inside the sheet. */
.first-rows.group {
  max-width: 100%;
  overflow-x: auto;
  contain: inline-size;
}

.first-rows table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  white-space: nowrap;
}

.first-rows :is(th, td) {
  padding: 0.375rem 0.75rem;
  text-align: start;
}

.first-rows td {
  border-top: 1px solid var(--hairline);
}
