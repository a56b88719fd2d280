/** Entity lookup for ids that can come from a deep link, such as `constructor`. */
export function findById<Entity>(
  entities: Record<string, Entity>,
  id: string | null,
): Entity | undefined {
  return id !== null && Object.hasOwn(entities, id) ? entities[id] : undefined;
}
