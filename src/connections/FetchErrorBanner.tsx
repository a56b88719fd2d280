/** The failure of a connection's latest fetch, with its remedy. */
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "../components/Banner";
import type { Connection, FetchErrorCode } from "../core/schema/connection";
import { getFetchRemedy } from "../core/sources/fetchRemedies";

/** The failures that a change in the Connection Editor can fix. */
const EDITABLE_ERROR_CODES: FetchErrorCode[] = [
  "missing-secret",
  "unauthorized",
  "sheet-tab-missing",
  "invalid-url",
  "not-found",
];

export function FetchErrorBanner({ connection }: { connection: Connection }): ReactNode {
  const { id, type, lastError, lastErrorCode } = connection;
  if (!lastError || !lastErrorCode) return null;
  const editAction = { label: "Fix", onPress: () => router.navigate(`/connection/${id}/edit`) };
  return (
    <Banner
      tone="danger"
      message={lastError}
      detail={getFetchRemedy(lastErrorCode, type)}
      action={EDITABLE_ERROR_CODES.includes(lastErrorCode) ? editAction : undefined}
    />
  );
}
