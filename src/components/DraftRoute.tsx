/** Supplies the open draft to a screen under `/design/[designId]/`. */
import { Redirect, useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import type { Design } from "../core/schema/design";
import { selectDraft } from "../store/draftsSlice";
import { useAppSelector } from "../store/hooks";

/** Redirects to the Library when a link opened the screen without its Editor. */
export function DraftRoute({ children }: { children: (draft: Design) => ReactNode }): ReactNode {
  const { designId } = useLocalSearchParams<{ designId: string }>();
  const draft = useAppSelector((state) => selectDraft(state, designId));
  const isFocused = useIsFocused();
  return draft ? children(draft) : isFocused && <Redirect href="/" />;
}
