/** Builds an index once for each map. The maps are replaced when they change, and never edited. */
export function oncePerMap<Source extends object, Index>(
  build: (source: Source) => Index,
): (source: Source) => Index {
  const built = new WeakMap<Source, Index>();
  return (source) => {
    const index = built.get(source) ?? build(source);
    built.set(source, index);
    return index;
  };
}
