const HEAD = 9;
const TAIL = 8;

// Names that start alike differ at the end, so it is the middle that goes.
function shortened(name) {
  const letters = [...name];
  return letters.length > HEAD + TAIL + 1
    ? [...letters.slice(0, HEAD), '…', ...letters.slice(-TAIL)].join('')
    : name;
}

/** A short name for each vehicle. Those that would look the same get the end of their VIN. */
export function distinctNames(vehicles) {
  const names = vehicles.map(vehicle => shortened(vehicle.displayName));
  return names.map((name, index) =>
    names.indexOf(name) === names.lastIndexOf(name)
      ? name
      : `${name} ${vehicles[index].vin.slice(-6)}`,
  );
}
