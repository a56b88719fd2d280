/** The routes that bind a slot of an open draft to a connection. */
import type { Href } from "expo-router";

import type { SlotSource } from "../core/schema/slot";

export type BoundSource = Exclude<SlotSource, "typed">;

/** Serialized as route parameters. */
export type BindingRequest = {
  designId: string;
  slotKey: string;
  /** The source type that the user chose, or `target` to pick the target of a progress slot. */
  mode: BoundSource | "target";
};

export function getFieldPickerHref(request: BindingRequest, connectionId: string): Href {
  return { pathname: "/design/[designId]/field", params: { ...request, connectionId } };
}

/** The Connection Editor continues to the Field Picker after Save. */
export function getNewConnectionHref(request: BindingRequest): Href {
  return { pathname: "/connection/new", params: request };
}
