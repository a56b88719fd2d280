/** A connection in a list: its name, type, status and last fetch time. */
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Connection } from "../core/schema/connection";
import { RADIUS_PT } from "../styles/tokens";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { StatusDot } from "./StatusDot";
import { MINUTE_MS, useClockValue } from "./useClockValue";

const CONNECTION_TYPES = {
  sheet: { label: "Sheet", icon: "grid" },
  json: { label: "JSON", icon: "code" },
} as const;

const STATUSES = {
  ok: { tone: "success", label: "Updated" },
  error: { tone: "danger", label: "Failed" },
  never: { tone: "secondary", label: "Not fetched yet" },
} as const;

/** Returns text such as `5 min ago`, and keeps it current. */
export function useElapsedTimeText(timestamp: string | null): string {
  const minuteCount = useClockValue((now) =>
    timestamp ? Math.floor((now - Date.parse(timestamp)) / MINUTE_MS) : null,
  );
  if (minuteCount === null) return "";
  if (minuteCount < 1) return "just now";
  return `${formatDistanceStrict(0, minuteCount * MINUTE_MS).replace(/minutes?/, "min")} ago`;
}

type ConnectionRowProps = {
  connection: Connection;
  /** Defaults to the connection's name. */
  title?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ConnectionRow({ connection, title, ...props }: ConnectionRowProps): ReactNode {
  const type = CONNECTION_TYPES[connection.type];
  const status = STATUSES[connection.lastStatus];
  const elapsedTimeText = useElapsedTimeText(connection.lastFetchAt);
  return (
    <ListRow
      {...props}
      title={title ?? connection.name}
      leading={
        <View style={styles.badge}>
          <Icon name={type.icon} />
        </View>
      }
      detail={
        <StatusDot
          tone={status.tone}
          label={`${type.label} · ${status.label} ${elapsedTimeText}`.trim()}
        />
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    backgroundColor: theme.surface.sunken,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.field,
    marginVertical: 3,
    padding: 11,
  },
}));
