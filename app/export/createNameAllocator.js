import { createUniqueName } from "../domain/fileNames";
import { createComparisonKey } from "../utils/text";

/** Returns a function that adds a suffix to a name that it has returned before, ignoring case. */
export function createNameAllocator(reservedNames = []) {
  const takenKeys = new Set(reservedNames.map(createComparisonKey));
  return function allocateName(preferredName) {
    const name = createUniqueName(preferredName, (key) => takenKeys.has(key));
    takenKeys.add(createComparisonKey(name));
    return name;
  };
}
