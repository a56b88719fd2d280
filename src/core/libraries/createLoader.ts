/** Calls `load` on first use only. lodash's `once` allocates its `arguments` in every call. */
export function createLoader<Module>(load: () => Module): () => Module {
  let module: Module | undefined;
  return () => (module ??= load());
}
