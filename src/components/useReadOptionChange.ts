/** Stores a change to how a connection's data is read, and keeps the error if that fails. */
import { useState } from "react";

import type { ReadOptions } from "../core/schema/connection";
import { changeReadOptions } from "../store/connectionThunks";
import { useAppDispatch } from "../store/hooks";

type ReadOptionChange = {
  saveReadOptions: (readOptions: Partial<ReadOptions>) => Promise<void>;
  /** The message of the latest change, if it could not be stored. */
  saveError: string | null;
};

export function useReadOptionChange(connectionId: string): ReadOptionChange {
  const dispatch = useAppDispatch();
  const [saveError, setSaveError] = useState<string | null>(null);

  async function saveReadOptions(readOptions: Partial<ReadOptions>): Promise<void> {
    const result = await dispatch(changeReadOptions(connectionId, readOptions));
    setSaveError(result.status === "error" ? result.message : null);
  }

  return { saveReadOptions, saveError };
}
