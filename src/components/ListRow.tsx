/** Rows of a `ListCard`: a static or tappable row, and a row with a switch. */
import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import type { TextTone } from "../styles/themes";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type ListRowProps = Pick<
  TouchableProps,
  "onPress" | "disabled" | "role" | "aria-checked" | "aria-label"
> & {
  title: string;
  detail?: ReactNode;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  icon?: IconName;
  tone?: TextTone;
  leading?: ReactNode;
  /** Defaults to a chevron on a tappable row; `null` removes it. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  detail,
  value,
  icon,
  tone = "primary",
  leading,
  trailing,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {typeof detail === "string" ? (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        ) : (
          detail
        )}
      </View>
      {value !== undefined && (
        <AppText tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined && props.onPress ? (
        <Icon name="chevron-right" tone="secondary" />
      ) : (
        trailing
      )}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** The iOS thumb is always white; react-native-web reads the color of an active one from this prop. */
const THUMB_COLORS: object = { activeThumbColor: "#FFFFFF" };

type SwitchRowProps = Pick<ListRowProps, "title" | "detail" | "icon"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the touch target, since the switch alone is under 44 points tall. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            {...THUMB_COLORS}
            value={value}
            trackColor={{ false: theme.border.strong, true: theme.text.success }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: "50%" },
  indicator: { pointerEvents: "none" },
});
