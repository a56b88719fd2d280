/** The limits and comparison operators of the canvas format. */

export const MAX_LEVEL_COUNT = 6;
export const MAX_NODE_COUNT = 60;
export const MAX_REPEAT_ROW_COUNT = 50;
export const MAX_SLOT_COUNT = 40;
export const MAX_SOURCE_LENGTH = 50_000;

export const ORDERING_OPERATORS = ["gt", "gte", "lt", "lte"] as const;
export const COMPARISON_OPERATORS = [...ORDERING_OPERATORS, "eq", "ne"] as const;
