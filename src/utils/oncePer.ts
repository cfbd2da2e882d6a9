/** Builds a value the first time that it is asked for, and keeps it as long as its owner lives. */
export function oncePer<Owner extends object, Value>(
  build: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const built = new WeakMap<Owner, Value>();
  return (owner) => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner) as Value;
  };
}
