const addTo = (lists, key, value) =>
  lists.get(key)?.push(value) ?? lists.set(key, [value]);

/** Notes each of two as the other's neighbour, in a Map of lists. */
export function link(neighbours, one, other) {
  addTo(neighbours, one, other);
  addTo(neighbours, other, one);
}
